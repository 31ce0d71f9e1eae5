import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemoveFreeSlots } from '@/api/professionalArea';
import type { Slot } from '@/api/professionals';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/store/toast';

interface FreeSlotsSheetProps {
  slots: Slot[];
  isOpen: boolean;
  onClose: () => void;
}

/** Removes any selection of a day's free slots in one request. */
export function FreeSlotsSheet({ slots, isOpen, onClose }: FreeSlotsSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.freeSlots' });
  const write = useRemoveFreeSlots();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const allIds = slots.map(({ id }) => id);
  const slotIds = allIds.filter((id) => chosenIds.includes(id));
  const isAllSelected = slotIds.length === allIds.length;

  const closeSheet = () => {
    setChosenIds([]);
    write.reset();
    onClose();
  };
  const toggleSlot = (id: string) =>
    setChosenIds(
      slotIds.includes(id) ? slotIds.filter((slotId) => slotId !== id) : [...slotIds, id],
    );
  const removeSlots = () =>
    write.mutate(
      { slotIds },
      {
        onSuccess: ({ removedCount }, request) => {
          const keptCount = 'slotIds' in request ? request.slotIds.length - removedCount : 0;
          const removed = t('removed', { count: removedCount });
          showToast(keptCount > 0 ? `${removed} ${t('kept', { count: keptCount })}` : removed);
          closeSheet();
        },
      },
    );

  const footer = (
    <>
      <ErrorNotice error={write.error} />
      <Button
        variant="danger"
        label={t('remove', { count: slotIds.length })}
        isDisabled={slotIds.length === 0}
        isLoading={write.isPending}
        onPress={removeSlots}
      />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={t('title')} footer={footer} onClose={closeSheet}>
      <Text variant="small" color="textSecondary">
        {t('hint')}
      </Text>
      <Row isWrapping gap="sm">
        <View style={styles.slot}>
          <Chip
            role="checkbox"
            label={t('all')}
            isSelected={isAllSelected}
            onPress={() => setChosenIds(isAllSelected ? [] : allIds)}
          />
        </View>
        {slots.map(({ id, localTime }) => (
          <View key={id} style={styles.slot}>
            <Chip
              role="checkbox"
              label={localTime}
              isSelected={slotIds.includes(id)}
              onPress={() => toggleSlot(id)}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: 81 } });
