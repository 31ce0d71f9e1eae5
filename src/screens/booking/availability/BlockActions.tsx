import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type DateRange, useBlockDays, useUnblockDays } from '@/api/professionalArea';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { Column } from '@/components/ui/Stack';
import { listDates } from './listDates';
import type { RangeActionsProps } from './rangeActions';

const countDays = ({ from, to }: DateRange) => listDates(from, to).length;

export function BlockActions({ range, summary, onDone }: RangeActionsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.block' });
  const { freeSlotCount, appointmentCount, blockedDayCount } = summary;
  const block = useBlockDays();
  const unblock = useUnblockDays();
  const [cancelAppointments, setCancelAppointments] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const blockDays = () =>
    block.mutate(
      { ...range, cancelAppointments },
      {
        onSuccess: ({ cancelledCount, keptCount }, request) => {
          const messages = [
            t('blocked', { count: countDays(request) }),
            cancelledCount > 0 && t('cancelled', { count: cancelledCount }),
            keptCount > 0 && t('kept', { count: keptCount }),
          ];
          setIsConfirming(false);
          onDone(messages.filter(Boolean).join(' '), request.from);
        },
      },
    );
  const unblockDays = () =>
    unblock.mutate(range, {
      onSuccess: () => onDone(t('unblocked', { count: blockedDayCount }), range.from),
    });

  return (
    <>
      <Notice message={t('hiddenSlots', { count: freeSlotCount })} />
      {appointmentCount > 0 && (
        <>
          <Notice tone="warning" message={t('appointments', { count: appointmentCount })} />
          <Checkbox
            label={t('cancelAppointments', { count: appointmentCount })}
            isChecked={cancelAppointments}
            onChange={setCancelAppointments}
          />
        </>
      )}
      <Column style={styles.actions}>
        <ShiftGuard gap="sm" itemKeys={[String(blockedDayCount)]}>
          <ErrorNotice error={isConfirming ? null : (block.error ?? unblock.error)} />
          {blockedDayCount > 0 && (
            <Button
              variant="secondary"
              label={t('unblock', { count: blockedDayCount })}
              isLoading={unblock.isPending}
              onPress={unblockDays}
            />
          )}
          <Button
            label={t('submit', { count: countDays(range) })}
            isLoading={block.isPending}
            onPress={cancelAppointments ? () => setIsConfirming(true) : blockDays}
          />
        </ShiftGuard>
      </Column>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('cancelTitle', { count: appointmentCount })}
        message={t('cancelMessage')}
        confirmLabel={t('cancelConfirm')}
        cancelLabel={t('back')}
        isLoading={block.isPending}
        error={block.error}
        onConfirm={blockDays}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto' } });
