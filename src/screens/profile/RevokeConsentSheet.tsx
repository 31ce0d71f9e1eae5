import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeAnalysisConsent } from '@/api/account';
import { useDeleteAllAnalyses } from '@/api/analysis';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/store/toast';

interface RevokeConsentSheetProps {
  isOpen: boolean;
  canDeleteAnalyses: boolean;
  onClose: () => void;
}

export function RevokeConsentSheet({
  isOpen,
  canDeleteAnalyses,
  onClose,
}: RevokeConsentSheetProps) {
  const { t } = useTranslation();
  const revokeConsent = useRevokeAnalysisConsent();
  const deleteAnalyses = useDeleteAllAnalyses();
  const [shouldDelete, setShouldDelete] = useState(false);

  const closeSheet = () => {
    setShouldDelete(false);
    onClose();
  };
  const handleFinished = () => {
    showToast(t('profile.consent.revoked'));
    closeSheet();
  };
  // Both requests are idempotent, so a retry after either failure repeats both.
  const handleRevoked = () => {
    if (shouldDelete) deleteAnalyses.mutate(undefined, { onSuccess: handleFinished });
    else handleFinished();
  };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('profile.consent.revokeTitle')}
      message={t('profile.consent.revokeMessage')}
      confirmLabel={t('profile.consent.revokeConfirm')}
      isLoading={revokeConsent.isPending || deleteAnalyses.isPending}
      error={revokeConsent.error ?? deleteAnalyses.error}
      onConfirm={() => revokeConsent.mutate(undefined, { onSuccess: handleRevoked })}
      onClose={closeSheet}
    >
      {canDeleteAnalyses && (
        <Checkbox
          label={t('profile.consent.alsoDelete')}
          isChecked={shouldDelete}
          onChange={setShouldDelete}
        />
      )}
    </ConfirmSheet>
  );
}
