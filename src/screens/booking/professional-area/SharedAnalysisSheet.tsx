import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSharedAnalysis } from '@/api/professionalArea';
import type { Schemas } from '@/api/types';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListCard } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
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
        {t('booking.professionalArea.analysis.summary', {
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
                ? t('booking.professionalArea.analysis.notMeasured')
                : t('booking.professionalArea.analysis.score', { score })}
            </Text>
          </Row>
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('booking.professionalArea.analysis.hint', {
          date: formatDate(analysis.createdAt, 'full'),
        })}
      </Text>
    </>
  );
}

/** Mounted only while the sheet is open, so that each opening checks the access again. */
function SharedAnalysis({ appointmentId }: { appointmentId: string }) {
  return (
    <InlineQueryView query={useSharedAnalysis(appointmentId)} skeletonHeight={440}>
      {(analysis) => <Scores analysis={analysis} />}
    </InlineQueryView>
  );
}

interface SharedAnalysisSheetProps {
  appointmentId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function SharedAnalysisSheet({ appointmentId, isOpen, onClose }: SharedAnalysisSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('booking.professionalArea.analysis.title')} onClose={onClose}>
      <SharedAnalysis appointmentId={appointmentId} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
