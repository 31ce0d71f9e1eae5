import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppointmentPeriod, useAppointments } from '@/api/appointments';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { BackHeader } from '@/components/Headers';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { RootScreenProps } from '@/navigation/types';
import { CardsSkeleton } from '../CardsSkeleton';
import { ShowMoreButton } from '../ShowMoreButton';
import { AppointmentCard } from './AppointmentCard';

const PERIODS: AppointmentPeriod[] = ['upcoming', 'past'];

export function MyAppointmentsScreen({ navigation }: RootScreenProps<'MyAppointments'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  // Both load at once, so that switching does not wait.
  const queries = { upcoming: useAppointments('upcoming'), past: useAppointments('past') };
  const query = queries[period];

  const header = (
    <>
      <BackHeader title={t('doctors.appointments.title')} />
      <SegmentedControl
        options={PERIODS.map((value) => ({
          value,
          label: t(`doctors.appointments.period.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={CalendarBlankIcon}
      title={t(`doctors.appointments.empty.${period}.title`)}
      message={t(`doctors.appointments.empty.${period}.message`)}
    >
      <Button
        label={t('doctors.appointments.findProfessional')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Doctors' })}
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
            {appointments.map((appointment) => (
              <AppointmentCard key={appointment.id} appointment={appointment} />
            ))}
            <ShowMoreButton query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
