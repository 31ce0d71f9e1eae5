import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { fetchDataExport } from '@/api/dataRights';
import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { toIsoDate } from '@/domain/dates';
import { useAction } from '@/hooks/useAction';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';

export function DataRightsScreen({ navigation }: RootScreenProps<'DataRights'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.dataRights' });
  const { fileSharing } = useAdapters();
  const exportData = useAction(async () => {
    const content = JSON.stringify(await fetchDataExport(), null, 2);
    await fileSharing
      .shareFile(`vico-${toIsoDate(new Date())}.json`, content, 'application/json')
      .catch(() => showToast(t('shareFailed')));
  });

  return (
    <Screen header={<BackHeader />}>
      <PageTitle title={t('title')} description={t('description')} />
      <ActionCard icon={ExportIcon} title={t('exportTitle')} body={t('exportBody')}>
        <ErrorNotice error={exportData.error} />
        <Button
          label={t('export')}
          isLoading={exportData.isPending}
          onPress={exportData.runAction}
        />
      </ActionCard>
      <ActionCard icon={TrashIcon} tone="danger" title={t('deleteTitle')} body={t('deleteBody')}>
        <Button
          variant="secondary"
          label={t('delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ActionCard>
    </Screen>
  );
}
