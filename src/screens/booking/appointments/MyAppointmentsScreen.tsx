import { useTranslation } from 'react-i18next';
import { type AppointmentPeriod, useAppointments } from '@/api/appointments';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import type { RootScreenProps } from '@/navigation/types';
import { AppointmentCard } from './AppointmentCard';

const PERIODS: AppointmentPeriod[] = ['upcoming', 'past'];

/** The period is a route param, so that a new booking can return to the upcoming list. */
export function MyAppointmentsScreen({ navigation, route }: RootScreenProps<'MyAppointments'>) {
  const { t } = useTranslation();
  const period = route.params?.period ?? 'upcoming';
  // Both queries start on mount, so that switching needs no request.
  const queries = { upcoming: useAppointments('upcoming'), past: useAppointments('past') };
  const query = queries[period];

  const header = (
    <>
      <BackHeader title={t('booking.appointments.title')} />
      <SegmentedControl
        options={PERIODS.map((value) => ({
          value,
          label: t(`booking.appointments.period.${value}`),
        }))}
        value={period}
        onChange={(value) => navigation.setParams({ period: value })}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      subject="professionals"
      title={t(`booking.appointments.empty.${period}.title`)}
      message={t(`booking.appointments.empty.${period}.message`)}
    >
      <Button
        label={t('booking.appointments.findProfessional')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Professionals' })}
      />
    </EmptyState>
  );

  return (
    <Screen
      header={header}
      onRefresh={() => Promise.all(PERIODS.map((value) => queries[value].refetch()))}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(appointments) => (
          <>
            <OfflineBanner />
            {appointments.length === 0 && emptyState}
            <ShiftGuard key={period} gap="lg" itemKeys={appointments.map(({ id }) => id)}>
              {appointments.map((appointment) => (
                <AppointmentCard key={appointment.id} appointment={appointment} />
              ))}
            </ShiftGuard>
            <ShowMoreButton query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
