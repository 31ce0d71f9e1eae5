import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type OwnProfessional, useAgenda, useRemoveSlot } from '@/api/professionalArea';
import type { Slot } from '@/api/professionals';
import { TimeZoneLabel } from '@/components/booking/TimeZoneLabel';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { IconButton } from '@/components/ui/IconButton';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatSlotStart } from '@/formatting/slots';
import { colors, radii, spacing } from '@/theme';
import { DayPicker } from '../DayPicker';
import { ProfessionalAppointmentCard } from './ProfessionalAppointmentCard';

function FreeSlotRow({ slot }: { slot: Slot }) {
  const { t } = useTranslation();
  const removeSlot = useRemoveSlot();
  const duration = t('booking.slots.duration', { minutes: slot.minutes });
  return (
    <Row gap="md" style={styles.freeSlot}>
      <Text variant="price">{slot.localTime}</Text>
      <Column isFlexible>
        <Text variant="small" color="textSecondary">
          {t('booking.professionalArea.agenda.free', { duration })}
        </Text>
        <TimeZoneLabel start={slot} />
      </Column>
      <ConfirmedAction
        title={t('booking.professionalArea.agenda.removeTitle')}
        message={t('booking.professionalArea.agenda.removeMessage', {
          when: formatSlotStart(slot),
        })}
        confirmLabel={t('booking.professionalArea.agenda.removeConfirm')}
        successMessage={t('booking.professionalArea.agenda.removed')}
        runAction={() => removeSlot.mutateAsync(slot.id)}
      >
        {(openConfirmation) => (
          <IconButton
            variant="plain"
            icon={TrashIcon}
            accessibilityLabel={t('booking.professionalArea.agenda.remove', {
              time: slot.localTime,
            })}
            onPress={openConfirmation}
          />
        )}
      </ConfirmedAction>
    </Row>
  );
}

interface AgendaProps {
  professional: OwnProfessional;
  date: string;
  onSelectDate: (date: string) => void;
}

export function Agenda({ professional, date, onSelectDate }: AgendaProps) {
  const { t } = useTranslation();
  const query = useAgenda(date);
  const dates = [...new Set([...professional.agendaDates, professional.today, date])].sort();
  return (
    <>
      <DayPicker
        title={t('booking.professionalArea.agenda.title')}
        dates={dates}
        selectedDate={date}
        onSelectDate={onSelectDate}
      />
      <InlineQueryView query={query} skeletonHeight={240}>
        {({ entries }) => (
          <Column gap="sm">
            {entries.length === 0 && (
              <Notice
                tone="neutral"
                icon={CalendarXIcon}
                message={t('booking.professionalArea.agenda.empty')}
              />
            )}
            {entries.map(({ slot, visit: appointment }) =>
              appointment ? (
                <ProfessionalAppointmentCard key={appointment.id} appointment={appointment} />
              ) : (
                <FreeSlotRow key={slot.id} slot={slot} />
              ),
            )}
          </Column>
        )}
      </InlineQueryView>
    </>
  );
}

const styles = StyleSheet.create({
  freeSlot: {
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
