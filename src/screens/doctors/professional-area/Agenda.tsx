import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type OwnListing, useAgenda, useRemoveSlot } from '@/api/listing';
import type { Slot } from '@/api/professionals';
import { IconButton } from '@/components/IconButton';
import { InlineQueryView } from '@/components/InlineQueryView';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TimeZoneLabel } from '@/components/TimeZoneLabel';
import { formatSlotStart } from '@/formatting/slots';
import { colors, radii, spacing } from '@/theme';
import { ConfirmedAction } from '../ConfirmedAction';
import { DayPicker } from '../DayPicker';
import { VisitCard } from './VisitCard';

function FreeSlotRow({ slot }: { slot: Slot }) {
  const { t } = useTranslation();
  const removeSlot = useRemoveSlot();
  const duration = t('doctors.slots.duration', { minutes: slot.minutes });
  return (
    <Row gap="md" style={styles.freeSlot}>
      <Text variant="price">{slot.localTime}</Text>
      <Column isFlexible>
        <Text variant="small" color="textSecondary">
          {t('doctors.area.agenda.free', { duration })}
        </Text>
        <TimeZoneLabel start={slot} />
      </Column>
      <ConfirmedAction
        title={t('doctors.area.agenda.removeTitle')}
        message={t('doctors.area.agenda.removeMessage', { when: formatSlotStart(slot) })}
        confirmLabel={t('doctors.area.agenda.removeConfirm')}
        successMessage={t('doctors.area.agenda.removed')}
        runAction={() => removeSlot.mutateAsync(slot.id)}
      >
        {(ask) => (
          <IconButton
            variant="plain"
            icon={TrashIcon}
            accessibilityLabel={t('doctors.area.agenda.remove', { time: slot.localTime })}
            onPress={ask}
          />
        )}
      </ConfirmedAction>
    </Row>
  );
}

interface AgendaProps {
  listing: OwnListing;
  date: string;
  onSelectDate: (date: string) => void;
}

export function Agenda({ listing, date, onSelectDate }: AgendaProps) {
  const { t } = useTranslation();
  const query = useAgenda(date);
  const dates = [...new Set([...listing.agendaDates, listing.today, date])].sort();
  return (
    <>
      <DayPicker
        title={t('doctors.area.agenda.title')}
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
                message={t('doctors.area.agenda.empty')}
              />
            )}
            {entries.map(({ slot, visit }) =>
              visit ? (
                <VisitCard key={visit.id} visit={visit} />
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
