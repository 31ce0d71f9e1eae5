import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemoveFreeSlots } from '@/api/professionalArea';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { RangeActionsProps } from './rangeActions';

export function ClearActions({ range, summary, onDone }: RangeActionsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea' });
  const write = useRemoveFreeSlots();
  const [isConfirming, setIsConfirming] = useState(false);

  const removeSlots = () =>
    write.mutate(range, {
      onSuccess: ({ removedCount }) => {
        setIsConfirming(false);
        onDone(t('freeSlots.removed', { count: removedCount }), range.from);
      },
    });

  return (
    <>
      <Notice message={t('block.freeSlots', { count: summary.freeSlotCount })} />
      <Button
        label={t('freeSlots.remove', { count: summary.freeSlotCount })}
        isDisabled={summary.freeSlotCount === 0}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('block.clearTitle')}
        message={t('block.clearMessage')}
        confirmLabel={t('block.clearConfirm')}
        cancelLabel={t('block.back')}
        isLoading={write.isPending}
        error={write.error}
        onConfirm={removeSlots}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 'auto' } });
