import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Appointment,
  getChosenSharing,
  isOpenStatus,
  type Sharing,
  useChangeAppointmentDetails,
} from '@/api/appointments';
import { useControls } from '@/api/supervision';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/store/toast';
import { SharingOptions, useShareableAnalysis } from './SharingOptions';

function getSharingLevel({ shareAnalysis, shareContext }: Sharing) {
  if (!shareAnalysis) return 'none';
  return shareContext ? 'context' : 'analysis';
}

interface SharingRowProps {
  appointment: Appointment;
  onChange?: (appointment: Appointment) => void;
}

/** Shows what the professional can read, and changes it. A past appointment can only withdraw it. */
export function SharingRow({ appointment, onChange }: SharingRowProps) {
  const { id, status, approvalRequest, professionalName: name } = appointment;
  const { shareAnalysis, shareContext } = getChosenSharing(appointment);
  const { needsApproval, isLinked } = useControls();
  const { t } = useTranslation();
  const write = useChangeAppointmentDetails();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState({ shareAnalysis, shareContext });
  const isEditable = isOpenStatus(status) && approvalRequest?.kind !== 'reschedule';
  const canShare = useShareableAnalysis() !== undefined && isEditable;
  if (!shareAnalysis && !canShare && !isOpen) return null;

  const openSheet = () => {
    setDraft({ shareAnalysis, shareContext });
    write.reset();
    setIsOpen(true);
  };
  const saveSharing = (sharing: Sharing) =>
    write.mutate(
      { id, ...sharing },
      {
        onSuccess: (saved) => {
          setIsOpen(false);
          showToast(
            saved.approvalRequest?.shareAnalysis
              ? t('booking.approval.sharingRequested')
              : t(`booking.sharing.saved.${getSharingLevel(saved)}`, { name }),
          );
          onChange?.(saved);
        },
      },
    );

  return (
    <>
      <ListRow
        icon={ScanSmileyIcon}
        title={t(appointment.shareAnalysis ? 'booking.sharing.shared' : 'booking.sharing.share')}
        description={
          approvalRequest?.shareAnalysis
            ? t('booking.approval.sharingAwaited')
            : t(`booking.sharing.level.${getSharingLevel(appointment)}`)
        }
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={t('booking.sharing.title')} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{t('booking.sharing.message', { name })}</Text>
        {isEditable && (
          <SharingOptions
            analysisLabel={t('booking.sharing.analysis')}
            value={draft}
            onChange={setDraft}
          />
        )}
        {isEditable && (needsApproval || isLinked) && (
          <Text variant="caption" color="textSecondary">
            {t(
              needsApproval
                ? 'booking.approval.sharingRequired'
                : 'booking.approval.sharingNotified',
            )}
          </Text>
        )}
        <ErrorNotice error={write.error} />
        <Button
          label={t(isEditable ? 'booking.sharing.save' : 'booking.sharing.stop')}
          isLoading={write.isPending}
          onPress={() =>
            saveSharing(isEditable ? draft : { shareAnalysis: false, shareContext: false })
          }
        />
      </Sheet>
    </>
  );
}
