import { CameraPlusIcon } from 'phosphor-react-native/src/icons/CameraPlus';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { formatMetricList } from '@/components/analysis/metricPresentation';
import { ScoreRow } from '@/components/analysis/ScoreRow';
import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import { PageTitle } from '@/components/ui/Headers';
import { ListCard } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { StepProgress } from '@/components/ui/StepProgress';
import { getMetricValue, listScores, type MetricKey } from '@/domain/comparison';
import { isRefinable } from '@/domain/concerns';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { getRefinementOutcome } from './refinementOutcome';

const MAX_PHOTO_COUNT = 3;

interface RefinedStepProps {
  before: Analysis;
  after: Analysis;
  onAddPhoto: () => void;
  onFinish: () => void;
}

/** Shows each range move from where it was before the latest photo. */
export function RefinedStep({ before, after, onAddPhoto, onFinish }: RefinedStepProps) {
  const { t } = useTranslation();
  const canAddPhoto = isRefinable(after, useCurrentMinute());
  const { kind, concernKeys } = getRefinementOutcome(before, after);
  const message = t(`analysis.refinement.outcome.${kind}.message`, {
    concerns: formatMetricList(t, concernKeys),
  });
  useAnnouncement(message);

  const getRank = (key: MetricKey) => {
    const index = after.concerns.findIndex((concern) => concern.key === key);
    return index === -1 ? after.concerns.length : index;
  };
  const scores = listScores(after).sort(
    (left, right) => getRank(left.metricKey) - getRank(right.metricKey),
  );
  const describeEarlierScore = (key: MetricKey) => {
    if (getMetricValue(before, key) === null) return t('analysis.refinement.revealed');
    const range = before.ranges[key];
    return range && kind !== 'repeated' ? t('analysis.refinement.previousRange', range) : undefined;
  };

  return (
    <Screen
      header={
        <Row gap="md">
          <CloseButton />
          <StepProgress number={after.photoCount} total={MAX_PHOTO_COUNT} />
        </Row>
      }
      footer={
        <>
          {canAddPhoto && (
            <Button
              icon={CameraPlusIcon}
              label={t('analysis.refinement.addAnother')}
              onPress={onAddPhoto}
            />
          )}
          <Button
            variant={canAddPhoto ? 'link' : 'primary'}
            label={t('analysis.refinement.openResult')}
            onPress={onFinish}
          />
        </>
      }
    >
      <PageTitle title={t(`analysis.refinement.outcome.${kind}.title`)} description={message} />
      <ListCard>
        {scores.map((score) => (
          <ScoreRow
            key={score.metricKey}
            {...score}
            previousRange={before.ranges[score.metricKey]}
            note={describeEarlierScore(score.metricKey)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
