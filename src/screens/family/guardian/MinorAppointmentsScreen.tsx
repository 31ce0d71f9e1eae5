import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppointmentPeriod } from '@/api/appointments';
import { type MinorAppointment, useMinorAppointments } from '@/api/family';
import { StatusBadge } from '@/components/booking/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Column, Row } from '@/components/ui/Stack';
import type { RootScreenProps } from '@/navigation/types';
import { MinorAppointmentSummary } from './MinorAppointmentSummary';

const PERIODS: AppointmentPeriod[] = ['upcoming', 'past'];

function MinorAppointmentCard({ appointment }: { appointment: MinorAppointment }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md">
        <MinorAppointmentSummary appointment={appointment} />
        <Row isWrapping gap="xs">
          <StatusBadge status={appointment.status} />
          {appointment.shareAnalysis && (
            <Badge tone="accent" icon={ScanSmileyIcon} label={t('booking.sharing.shared')} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

export function MinorAppointmentsScreen({ route }: RootScreenProps<'MinorAppointments'>) {
  const { t } = useTranslation();
  const { minorId, name } = route.params;
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const query = useMinorAppointments(minorId, period);
  const options = PERIODS.map((value) => ({
    value,
    label: t(`booking.appointments.period.${value}`),
  }));

  const header = (
    <>
      <BackHeader title={t('family.appointments.title', { name })} />
      <SegmentedControl options={options} value={period} onChange={setPeriod} />
    </>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(appointments) => (
          <>
            <OfflineBanner />
            {appointments.length === 0 && (
              <EmptyState
                subject="calendar"
                title={t(`family.appointments.${period}.title`)}
                message={t(`family.appointments.${period}.message`)}
              />
            )}
            {appointments.map((appointment) => (
              <MinorAppointmentCard key={appointment.id} appointment={appointment} />
            ))}
            <ShowMoreButton query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
