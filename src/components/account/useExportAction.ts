import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { toIsoDate } from '@/domain/dates';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/store/toast';

/** A button's action that fetches an export and opens the share sheet with it. */
export function useExportAction(fetchRecords: () => Promise<object>) {
  const { t } = useTranslation();
  const { fileSharing } = useAdapters();
  return useAction(async () => {
    const content = JSON.stringify(await fetchRecords(), null, 2);
    await fileSharing
      .shareFile(`vico-${toIsoDate(new Date())}.json`, content, 'application/json')
      .catch(() => showToast(t('profile.dataRights.shareFailed')));
  });
}
