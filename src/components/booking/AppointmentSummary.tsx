import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AppointmentStatus } from '@/api/appointments';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatSlotStart, type LocalStart } from '@/formatting/slots';
import { colors, radii, spacing } from '@/theme';
import { StatusBadge } from './StatusBadge';
import { TimeZoneLabel } from './TimeZoneLabel';

interface AppointmentSummaryProps {
  start: LocalStart;
  /** The other party. */
  name: string;
  detail?: string;
  status?: AppointmentStatus;
  /** Shown at the end of the status line. */
  trailing?: ReactNode;
}

/** An appointment's start, other party and status. */
export function AppointmentSummary(props: AppointmentSummaryProps) {
  const { start, name, detail, status, trailing } = props;
  const isThisYear = start.localDate.startsWith(String(new Date().getFullYear()));
  return (
    <Column gap="md">
      <Row gap="md">
        <Column aria-hidden={isThisYear} style={styles.dateTile}>
          <Text variant="label" color="accent">
            {formatDate(start.localDate, 'shortMonth')}
          </Text>
          <Text variant="section">{Number(start.localDate.slice(8))}</Text>
          {!isThisYear && (
            <Text variant="tab" color="textSecondary">
              {start.localDate.slice(0, 4)}
            </Text>
          )}
        </Column>
        <Column isFlexible>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="small">{formatSlotStart(start)}</Text>
          {detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
          <TimeZoneLabel start={start} />
        </Column>
      </Row>
      {status && (
        <Row gap="sm">
          <Row isFlexible>
            <StatusBadge status={status} />
          </Row>
          {trailing}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    minWidth: 56,
    minHeight: 60,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
