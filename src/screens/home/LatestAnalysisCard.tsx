import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/api/account';
import type { Analysis } from '@/api/analysis';
import { AnalysisZoneMap } from '@/components/analysis/AnalysisZoneMap';
import { type SkinTraits, useSkinTraits } from '@/components/analysis/useSkinTraits';
import { CompactArea } from '@/components/ui/CompactArea';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTone } from '@/formatting/numbers';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { spacing } from '@/theme';
import { MainChangeBadge } from './MainChangeBadge';

function formatElapsedDays(t: TFunction, dayCount: number): string {
  if (dayCount <= 0) return t('home.latest.today');
  return dayCount === 1 ? t('home.latest.yesterday') : t('home.latest.daysAgo', { dayCount });
}

function describeSources(t: TFunction, traits: SkinTraits): string {
  const tone = formatTone(traits.tone);
  const toneSource = t(`analysis.traits.source.${traits.toneSource}`);
  if (traits.skinTypeSource === traits.toneSource) {
    return t('home.latest.traits', { tone, source: toneSource });
  }
  return t('home.latest.mixedSources', {
    tone,
    toneSource: toneSource.toLowerCase(),
    skinTypeSource: t(`analysis.traits.source.${traits.skinTypeSource}`).toLowerCase(),
  });
}

interface LatestAnalysisCardProps {
  analysis: Analysis;
  history: Analysis[];
  now: Date;
  /** The card's action. */
  children: ReactNode;
}

/** Summarizes the analysis, with the current skin type and tone. A guess invites answers. */
export function LatestAnalysisCard({ analysis, history, now, children }: LatestAnalysisCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCrampedText();
  const traits = useSkinTraits(analysis);
  const areQuestionsDue = useAccount().data?.areSkinQuestionsDue;
  const hasGuess = traits.skinTypeSource === 'photo' || traits.toneSource === 'photo';
  const age = formatElapsedDays(t, differenceInCalendarDays(now, analysis.createdAt));
  const overline = (
    <Text variant="label" color="onDarkAccent">
      {t(`home.latest.overline.${analysis.source}`, { age })}
    </Text>
  );

  return (
    <>
      <HeroCard>
        <CompactArea>
          <Touchable
            onPress={() => navigation.navigate('AnalysisResult', { analysisId: analysis.id })}
            style={styles.summary}
          >
            {isCramped && overline}
            <Row gap="sm">
              <Column isFlexible gap="xs">
                {!isCramped && overline}
                <Heading color="onDark">{t(`terms.skinTypeTitle.${traits.skinType}`)}</Heading>
                <Text variant="small" color="onDarkSecondary">
                  {describeSources(t, traits)}
                </Text>
              </Column>
              <AnalysisZoneMap analysis={analysis} width={isCramped ? 64 : 88} />
            </Row>
            <Row>
              <MainChangeBadge analysis={analysis} history={history} />
            </Row>
          </Touchable>
          {children}
        </CompactArea>
      </HeroCard>
      {areQuestionsDue && hasGuess && (
        <Notice
          icon={ChatCircleTextIcon}
          title={t('analysis.questions.prompt.title')}
          message={t('analysis.questions.prompt.message')}
          onPress={() => navigation.navigate('SkinQuestions')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
