import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/api/account';
import type { Analysis } from '@/api/analysis';
import { AnalysisZoneMap } from '@/components/analysis/AnalysisZoneMap';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTone } from '@/formatting/numbers';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { spacing } from '@/theme';
import { MainChangeBadge } from './MainChangeBadge';
import { useHeroFaceWidth } from './useHeroFaceWidth';

function formatElapsedDays(t: TFunction, dayCount: number): string {
  if (dayCount <= 0) return t('home.latest.today');
  return dayCount === 1 ? t('home.latest.yesterday') : t('home.latest.daysAgo', { dayCount });
}

interface LatestAnalysisCardProps {
  analysis: Analysis;
  history: Analysis[];
  now: Date;
}

/** Summarizes the analysis, with the user's corrections of tone and skin type. */
export function LatestAnalysisCard({ analysis, history, now }: LatestAnalysisCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const faceWidth = useHeroFaceWidth();
  const profile = useAccount().data?.profile;
  const age = formatElapsedDays(t, differenceInCalendarDays(now, analysis.createdAt));
  const overline = (
    <Text variant="label" color="onDarkAccent">
      {t(`home.latest.overline.${analysis.source}`, { age })}
    </Text>
  );

  return (
    <HeroCard>
      <Touchable
        onPress={() => navigation.navigate('AnalysisResult', { analysisId: analysis.id })}
        style={styles.summary}
      >
        {isNarrow && overline}
        <Row gap="sm">
          <Column isFlexible gap="xs">
            {!isNarrow && overline}
            <Heading color="onDark">
              {t(`terms.skinTypeTitle.${profile?.skinTypeOverride ?? analysis.skinType}`)}
            </Heading>
            <Text variant="small" color="onDarkSecondary">
              {t('home.latest.scores', {
                tone: formatTone(profile?.toneOverride ?? analysis.tone),
                texture: analysis.texture,
              })}
            </Text>
          </Column>
          <AnalysisZoneMap analysis={analysis} width={faceWidth} isOnDark />
        </Row>
        <Row>
          <MainChangeBadge analysis={analysis} history={history} />
        </Row>
      </Touchable>
      <Button
        variant="light"
        icon={ScanSmileyIcon}
        label={t('home.analyseAgain')}
        onPress={() => navigation.navigate('AnalysisFlow')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
