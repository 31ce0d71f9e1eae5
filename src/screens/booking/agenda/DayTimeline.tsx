import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnblockDays } from '@/api/professionalArea';
import { AgendaAppointmentRow } from '@/components/booking/AgendaAppointmentRow';
import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type AgendaDay, type FreePeriod, isFreePeriod } from '@/domain/agenda';
import { formatDate } from '@/formatting/dates';
import { capitalize } from '@/formatting/text';
import { useActionToast } from '@/hooks/useActionToast';
import { colors, radii, sizes, spacing } from '@/theme';
import { describeDays } from './describeDays';
import { FreeSlotsSheet } from './FreeSlotsSheet';

function FreePeriodRow({ period, onPress }: { period: FreePeriod; onPress: () => void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.agenda' });
  return (
    <Touchable onPress={onPress} style={styles.freePeriod}>
      <Text
        variant="smallStrong"
        color="textSecondary"
      >{`${period.startTime} – ${period.endTime}`}</Text>
      <Text variant="small" color="textSecondary" style={styles.freeCount}>
        {t('freeCount', { count: period.slots.length })}
      </Text>
      <PencilSimpleIcon size={16} color={colors.outline} />
    </Touchable>
  );
}

function BlockedDayCard({ date }: { date: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.block' });
  const reportOutcome = useActionToast();
  const { mutateAsync, isPending } = useUnblockDays();
  return (
    <ActionCard icon={LockSimpleIcon} tone="neutral" title={t('dayTitle')} body={t('dayMessage')}>
      <Button
        variant="secondary"
        isCompact
        label={t('unblockDay')}
        isLoading={isPending}
        onPress={() =>
          reportOutcome(mutateAsync({ from: date, to: date }), t('unblocked', { count: 1 }))
        }
      />
    </ActionCard>
  );
}

/** A day's appointments, with the free slots between them collapsed into periods. */
export function DayTimeline({ day, today }: { day: AgendaDay; today: string }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { date, timeline, isBlocked } = day;
  const getKey = (item: AgendaDay['timeline'][number]) =>
    isFreePeriod(item) ? item.startTime : item.id;
  const title =
    date === today
      ? t('booking.professionalArea.agenda.todayTitle', { date: formatDate(date, 'day') })
      : capitalize(formatDate(date, 'weekdayDay'));

  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {timeline.length > 0 && (
          <Text variant="small" color="textSecondary">
            {describeDays(t, [day])}
          </Text>
        )}
      </Column>
      <ShiftGuard gap="sm" itemKeys={[String(isBlocked), ...timeline.map(getKey)]}>
        {isBlocked && <BlockedDayCard date={date} />}
        {!isBlocked && timeline.length === 0 && (
          <Notice
            tone="neutral"
            icon={CalendarXIcon}
            message={t('booking.professionalArea.agenda.empty')}
          />
        )}
        {timeline.map((item) =>
          isFreePeriod(item) ? (
            <FreePeriodRow key={getKey(item)} period={item} onPress={() => setIsEditing(true)} />
          ) : (
            <Card key={getKey(item)} style={styles.appointment}>
              <AgendaAppointmentRow appointment={item} />
            </Card>
          ),
        )}
      </ShiftGuard>
      <FreeSlotsSheet
        slots={day.freeSlots}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  appointment: { paddingVertical: 0, borderRadius: radii.tile },
  freePeriod: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  freeCount: { flex: 1 },
});
