import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Analysis } from '@/api/analysis';
import { formatAnalysisDate } from '@/components/analysis/analysisDates';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { compareAnalyses, getMethodDifference, getOverallTrend } from '@/domain/comparison';
import { spacing } from '@/theme';
import { type AnalysisPair, type Side, SIDES } from './analysisPair';

interface ComparisonHeroProps {
  history: Analysis[];
  pair: AnalysisPair;
  onChangeDate: (side: Side) => void;
}

/** The verdict in words, or why there is none, above the two date buttons. */
export function ComparisonHero({ history, pair, onChangeDate }: ComparisonHeroProps) {
  const { t } = useTranslation();
  const { before, after } = pair;
  const dayCount = differenceInCalendarDays(after.createdAt, before.createdAt);
  const methodDifference = getMethodDifference(before, after);
  const verdict = methodDifference ? 'none' : getOverallTrend(compareAnalyses(before, after));
  const caveat = methodDifference ?? (verdict === 'stable' ? 'noise' : undefined);

  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="label" color="onDarkAccent">
          {dayCount === 0
            ? t('progress.compare.sameDay')
            : t('progress.compare.interval', { count: dayCount })}
        </Text>
        <Heading color="onDark">{t(`progress.compare.verdict.${verdict}`)}</Heading>
        {caveat && (
          <Text variant="small" color="onDarkSecondary">
            {t(`progress.compare.caveat.${caveat}`)}
          </Text>
        )}
      </Column>
      <Row gap="sm" isWrapping>
        {SIDES.map((side) => {
          const date = formatAnalysisDate(pair[side], history, 'shortDay');
          const sideLabel = t(`progress.compare.side.${side}`);
          return (
            <Button
              key={side}
              variant="translucent"
              isCompact
              icon={CalendarBlankIcon}
              label={date}
              accessibilityLabel={t('progress.compare.changeDate', { side: sideLabel, date })}
              onPress={() => onChangeDate(side)}
              style={styles.dateButton}
            />
          );
        })}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  dateButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
