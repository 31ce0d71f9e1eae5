import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useAnalysisHistory, useDeleteAllAnalyses } from '@/api/analysis';
import { ActionCard } from '@/components/ui/ActionCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatDate } from '@/formatting/dates';
import { showToast } from '@/store/toast';
import { RevokeConsentSheet } from './RevokeConsentSheet';

export function AnalysisConsentCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.consent' });
  const consentAt = useAccount().data?.analysisConsentAt;
  // Also true while the history has not loaded.
  const canDeleteAnalyses = useAnalysisHistory().data?.length !== 0;
  const deleteAnalyses = useDeleteAllAnalyses();
  const [openSheet, setOpenSheet] = useState<'revoke' | 'delete' | null>(null);

  const closeSheet = () => setOpenSheet(null);
  const handleDeleted = () => {
    showToast(t('deleted'));
    closeSheet();
  };

  return (
    <>
      <ActionCard
        icon={ScanSmileyIcon}
        title={t('title')}
        badge={
          <Badge
            label={t(consentAt ? 'granted' : 'notGranted')}
            tone={consentAt ? 'success' : 'neutral'}
          />
        }
        body={
          consentAt
            ? t('grantedBody', { date: formatDate(consentAt, 'full') })
            : t('notGrantedBody')
        }
      >
        {consentAt && (
          <Button
            variant="secondary"
            isCompact
            label={t('revoke')}
            onPress={() => setOpenSheet('revoke')}
          />
        )}
        {canDeleteAnalyses && (
          <Button
            variant="secondary"
            isCompact
            icon={TrashIcon}
            label={t('deleteAnalyses')}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </ActionCard>
      <RevokeConsentSheet
        isOpen={openSheet === 'revoke'}
        canDeleteAnalyses={canDeleteAnalyses}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('deleteConfirm')}
        isLoading={deleteAnalyses.isPending}
        error={deleteAnalyses.error}
        onConfirm={() => deleteAnalyses.mutate(undefined, { onSuccess: handleDeleted })}
        onClose={closeSheet}
      />
    </>
  );
}
