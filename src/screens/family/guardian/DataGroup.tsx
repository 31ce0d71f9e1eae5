import { useNavigation } from '@react-navigation/native';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Minor,
  useFetchMinorExport,
  useOptimisticControls,
  useUpdateMinor,
} from '@/api/family';
import { useExportAction } from '@/components/account/useExportAction';
import { Button } from '@/components/ui/Button';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatMinorName } from '@/formatting/family';
import { useActionToast } from '@/hooks/useActionToast';
import { SwitchRow } from './SwitchRow';

function AnalysisRow({ minor }: { minor: Minor }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.data' });
  const updateMinor = useUpdateMinor(minor.id);
  const reportOutcome = useActionToast();
  const { isAnalysisAllowed } = useOptimisticControls(minor);
  const name = formatMinorName(minor);
  const allowedState = minor.hasAnalysisConsent ? 'analysisOn' : 'analysisUnused';
  const allowAnalysis = () =>
    reportOutcome(updateMinor.mutateAsync({ isAnalysisAllowed: true }), t('allowed'));

  return (
    <ConfirmedAction
      title={t('withdrawTitle')}
      message={t('withdrawMessage', { name })}
      confirmLabel={t('withdrawConfirm')}
      successMessage={t('withdrawn')}
      runAction={() => updateMinor.mutateAsync({ isAnalysisAllowed: false })}
    >
      {(openConfirmation) => (
        <SwitchRow
          icon={ScanSmileyIcon}
          title={t('analysis')}
          description={t(isAnalysisAllowed ? allowedState : 'analysisOff', { name })}
          value={isAnalysisAllowed}
          onChange={isAnalysisAllowed ? openConfirmation : allowAnalysis}
        />
      )}
    </ConfirmedAction>
  );
}

function ExportRow({ minor }: { minor: Minor }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.data' });
  const [isOpen, setIsOpen] = useState(false);
  const fetchExport = useFetchMinorExport(minor.id);
  const exportData = useExportAction(async () => {
    const records = await fetchExport();
    setIsOpen(false);
    return records;
  });
  const name = formatMinorName(minor);
  return (
    <>
      <ListRow
        icon={ExportIcon}
        title={t('export')}
        description={t('exportHint', { name })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('exportTitle')} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{t('exportMessage', { name })}</Text>
        <ErrorNotice error={exportData.error} />
        <Button
          label={t('exportConfirm')}
          isLoading={exportData.isPending}
          onPress={exportData.runAction}
        />
      </Sheet>
    </>
  );
}

/** The data rights that a guardian exercises for a minor under 16. */
export function DataGroup({ minor }: { minor: Minor }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.data' });
  const navigation = useNavigation();
  const params = { minorId: minor.id, name: formatMinorName(minor) };
  return (
    <SettingsGroup title={t('section')}>
      <AnalysisRow minor={minor} />
      <ExportRow minor={minor} />
      <ListRow
        icon={TrashIcon}
        isDestructive
        title={t('delete')}
        onPress={() => navigation.navigate('DeleteMinor', params)}
      />
    </SettingsGroup>
  );
}
