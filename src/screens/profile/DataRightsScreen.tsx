import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { fetchDataExport } from '@/api/dataRights';
import { useExportAction } from '@/components/account/useExportAction';
import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/types';

export function DataRightsScreen({ navigation }: RootScreenProps<'DataRights'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.dataRights' });
  const exportData = useExportAction(fetchDataExport);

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
