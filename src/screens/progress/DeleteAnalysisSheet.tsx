import { useTranslation } from 'react-i18next';
import { useDeleteAnalysis } from '@/api/analysis';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/store/toast';

export interface DeletionTarget {
  analysisId: string;
  dateText: string;
  /** Deleting the only analysis also deletes the routine. */
  isOnlyAnalysis: boolean;
}

interface DeleteAnalysisSheetProps {
  target: DeletionTarget;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAnalysisSheet({ target, isOpen, onClose }: DeleteAnalysisSheetProps) {
  const { t } = useTranslation();
  const deletion = useDeleteAnalysis();

  const closeSheet = () => {
    deletion.reset();
    onClose();
  };
  const deleteAnalysis = () =>
    deletion.mutate(target.analysisId, {
      onSuccess() {
        closeSheet();
        showToast(t('progress.deletion.done'));
      },
    });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('progress.deletion.title')}
      message={t(`progress.deletion.${target.isOnlyAnalysis ? 'lastMessage' : 'message'}`, {
        date: target.dateText,
      })}
      confirmLabel={t('progress.deletion.confirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deleteAnalysis}
      onClose={closeSheet}
    />
  );
}
