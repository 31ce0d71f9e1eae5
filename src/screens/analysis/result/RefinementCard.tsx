import { useNavigation } from '@react-navigation/native';
import { CameraPlusIcon } from 'phosphor-react-native/src/icons/CameraPlus';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { formatMetricList } from '@/components/analysis/metricPresentation';
import { ActionCard } from '@/components/ui/ActionCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { isRefinable } from '@/domain/concerns';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';

/** Asks for a confirming photo. Once the analysis accepts no more, that photo starts a new one. */
export function ConfirmationCard({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCamera = () =>
    navigation.navigate(
      'AnalysisFlow',
      isRefinable(analysis, new Date()) ? { refinesAnalysisId: analysis.id } : undefined,
    );
  return (
    <ActionCard
      icon={QuestionIcon}
      tone="warning"
      title={t('analysis.refinement.confirmTitle')}
      body={t('analysis.refinement.confirmBody', {
        concerns: formatMetricList(t, analysis.unconfirmedConcerns),
      })}
    >
      <Button
        variant="secondary"
        isCompact
        icon={CameraPlusIcon}
        label={t('analysis.refinement.confirmAction')}
        onPress={openCamera}
      />
    </ActionCard>
  );
}

/** Offers another photo while the analysis accepts one. */
export function RefinementCard({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isRefinable(analysis, useCurrentMinute())) return null;

  const hiddenKeys = analysis.hiddenScores
    .filter(({ reason }) => reason !== 'covered')
    .map(({ key }) => key);
  return (
    <ActionCard
      icon={SunHorizonIcon}
      title={t('analysis.refinement.offerTitle')}
      badge={<Badge label={t('analysis.refinement.photoCount', { count: analysis.photoCount })} />}
      body={
        hiddenKeys.length > 0
          ? t('analysis.refinement.offerHiddenBody', { scores: formatMetricList(t, hiddenKeys) })
          : t('analysis.refinement.offerBody')
      }
    >
      <Button
        variant="secondary"
        isCompact
        icon={CameraPlusIcon}
        label={t('analysis.refinement.offerAction')}
        onPress={() => navigation.navigate('AnalysisFlow', { refinesAnalysisId: analysis.id })}
      />
    </ActionCard>
  );
}
