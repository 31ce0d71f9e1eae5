import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { ListCard } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { listScores } from '@/domain/comparison';
import { ScoreRow } from '../ScoreRow';

/** Every measured score that has no concern card. */
export function OtherScores({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const scores = listScores(analysis).filter(
    ({ metricKey }) => !analysis.concerns.some(({ key }) => key === metricKey),
  );
  if (scores.length === 0) return null;

  return (
    <>
      <Column gap="xs">
        <Heading variant="section">{t('analysis.result.scoresTitle')}</Heading>
        <Text variant="small" color="textSecondary">
          {t(`analysis.result.${analysis.source === 'clinic' ? 'clinicHint' : 'rangeHint'}`)}
        </Text>
      </Column>
      <ListCard>
        {scores.map((score) => (
          <ScoreRow
            key={score.metricKey}
            {...score}
            note={
              analysis.unconfirmedConcerns.some((key) => key === score.metricKey)
                ? t('analysis.result.unconfirmed')
                : undefined
            }
          />
        ))}
      </ListCard>
    </>
  );
}
