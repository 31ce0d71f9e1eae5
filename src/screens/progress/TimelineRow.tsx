import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Analysis } from '@/api/analysis';
import { TREND_TONES } from '@/components/analysis/metricPresentation';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { compareWithPrevious, getOverallTrend } from '@/domain/comparison';
import { getFocusConcerns } from '@/domain/concerns';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { colors, radii, spacing } from '@/theme';
import { formatAnalysisDate } from '@/components/analysis/analysisDates';

interface TimelineEntry {
  analysis: Analysis;
  /** Newest first. */
  history: Analysis[];
}

function TimelineBadge({ analysis, history }: TimelineEntry) {
  const { t } = useTranslation();
  if (analysis.source === 'clinic') {
    return <Badge label={t('progress.timeline.clinic')} tone="accent" icon={FirstAidIcon} />;
  }
  if (analysis === history.at(-1)) return <Badge label={t('progress.timeline.first')} />;

  const changes = compareWithPrevious(analysis, history);
  const trend = changes && getOverallTrend(changes);
  if (!trend || trend === 'stable') return null;
  return <Badge label={t(`progress.trend.${trend}`)} tone={TREND_TONES[trend]} />;
}

/** One slice of the timeline's card. With `onDelete`, a delete button replaces the badge. */
export function TimelineRow({
  analysis,
  history,
  onDelete,
}: TimelineEntry & { onDelete?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCrampedText();
  const date = formatAnalysisDate(analysis, history, 'day');
  const [focus] = getFocusConcerns(analysis);
  const isFirst = analysis === history.at(0);
  const isLast = analysis === history.at(-1);

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      <Row style={!isFirst && styles.divided}>
        <Touchable
          onPress={() => navigation.navigate('AnalysisResult', { analysisId: analysis.id })}
          style={styles.link}
        >
          <Column isFlexible gap="xs" style={isCramped ? styles.stacked : styles.inline}>
            <Column style={styles.texts}>
              <Text variant="cardTitle">{date}</Text>
              <Text variant="caption" color="textSecondary">
                {focus
                  ? `${t(`terms.concern.${focus.key}`)} · ${focus.severity}`
                  : t('home.latest.noConcern')}
              </Text>
            </Column>
            {!onDelete && <TimelineBadge analysis={analysis} history={history} />}
          </Column>
          {!onDelete && <CaretRightIcon size={16} color={colors.outline} />}
        </Touchable>
        {onDelete && (
          <IconButton
            icon={TrashIcon}
            accessibilityLabel={t('progress.deletion.open', { date })}
            onPress={onDelete}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  link: {
    flex: 1,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stacked: { alignItems: 'flex-start' },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
});
