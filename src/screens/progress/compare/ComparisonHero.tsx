import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Analysis } from '@/api/analysis';
import { AnalysisZoneMap } from '@/components/analysis/AnalysisZoneMap';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import type { Trend } from '@/domain/comparison';
import { capitalize } from '@/formatting/text';
import { spacing } from '@/theme';
import { formatAnalysisDate } from '../analysisDates';

const SIDES = ['before', 'after'] as const;

export type Side = (typeof SIDES)[number];
export type AnalysisPair = Record<Side, Analysis>;

interface ComparisonHeroProps {
  history: Analysis[];
  pair: AnalysisPair;
  trend: Trend;
  onChangeDate: (side: Side) => void;
}

/** The verdict in words, above both zone maps and their date buttons. */
export function ComparisonHero({ history, pair, trend, onChangeDate }: ComparisonHeroProps) {
  const { t } = useTranslation();
  const dayCount = differenceInCalendarDays(pair.after.createdAt, pair.before.createdAt);

  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="label" color="onDarkAccent">
          {dayCount === 0
            ? t('progress.compare.sameDay')
            : t('progress.compare.interval', { count: dayCount })}
        </Text>
        <Heading color="onDark">{t(`progress.compare.verdict.${trend}`)}</Heading>
      </Column>
      <Row gap="sm" style={styles.sides}>
        {SIDES.map((side) => {
          const analysis = pair[side];
          const sideLabel = t(`progress.compare.side.${side}`);
          const date = formatAnalysisDate(analysis, history, 'shortDay');
          const concerns = analysis.concerns.map(({ key }) => t(`terms.concern.${key}`));
          return (
            <Column key={side} isFlexible gap="sm" style={styles.side}>
              <Column gap="xs" style={styles.map}>
                <Text variant="label" color="onDarkSecondary">
                  {sideLabel}
                </Text>
                <AnalysisZoneMap
                  analysis={analysis}
                  width={104}
                  isOnDark
                  accessibilityLabel={[t('progress.compare.map', { date }), ...concerns].join('. ')}
                />
                <Text variant="small" color="onDarkSecondary" isCentered>
                  {capitalize(t(`terms.skinTypePhrase.${analysis.skinType}`))}
                </Text>
                {analysis.source === 'clinic' && (
                  <Text variant="caption" color="onDarkSecondary" isCentered>
                    {t('progress.compare.clinicMap')}
                  </Text>
                )}
              </Column>
              <Button
                variant="translucent"
                isCompact
                icon={CalendarBlankIcon}
                label={date}
                accessibilityLabel={t('progress.compare.changeDate', { side: sideLabel, date })}
                onPress={() => onChangeDate(side)}
                style={styles.dateButton}
              />
            </Column>
          );
        })}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { justifyContent: 'space-between' },
  map: { alignItems: 'center' },
  dateButton: { paddingHorizontal: spacing.sm },
});
