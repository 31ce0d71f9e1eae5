import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/client';
import { useSharedAnalysis } from '@/api/listing';
import { InlineQueryView } from '@/components/InlineQueryView';
import { ListCard } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/formatting/dates';
import { formatTone } from '@/formatting/numbers';
import { capitalize } from '@/formatting/text';
import { spacing } from '@/theme';

function Scores({ analysis }: { analysis: Schemas['SharedAnalysis'] }) {
  const { t } = useTranslation();
  const { severities } = analysis;
  const concernKeys = Object.keys(severities) as Schemas['ConcernKey'][];
  const rows = [
    { label: t('terms.metric.texture'), score: analysis.texture },
    { label: t('terms.metric.oiliness'), score: analysis.oiliness },
    ...concernKeys.map((key) => ({ label: t(`terms.concern.${key}`), score: severities[key] })),
  ];
  return (
    <>
      <Text variant="cardTitle">
        {t('doctors.area.analysis.summary', {
          skinType: capitalize(t(`terms.skinTypePhrase.${analysis.skinType}`)),
          tone: formatTone(analysis.tone),
        })}
      </Text>
      <ListCard>
        {rows.map(({ label, score }) => (
          <Row key={label} accessible gap="md" style={styles.row}>
            <Column isFlexible>
              <Text variant="small">{label}</Text>
            </Column>
            <Text variant="smallStrong" color={score === null ? 'textSecondary' : 'text'}>
              {score === null
                ? t('doctors.area.analysis.notMeasured')
                : t('doctors.area.analysis.score', { score })}
            </Text>
          </Row>
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('doctors.area.analysis.hint', { date: formatDate(analysis.createdAt, 'full') })}
      </Text>
    </>
  );
}

/** Mounted only while the sheet is open, so that each opening checks the access again. */
function SharedAnalysis({ visitId }: { visitId: string }) {
  return (
    <InlineQueryView query={useSharedAnalysis(visitId)} skeletonHeight={440}>
      {(analysis) => <Scores analysis={analysis} />}
    </InlineQueryView>
  );
}

interface SharedAnalysisSheetProps {
  visitId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function SharedAnalysisSheet({ visitId, isOpen, onClose }: SharedAnalysisSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('doctors.area.analysis.title')} onClose={onClose}>
      <SharedAnalysis visitId={visitId} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
