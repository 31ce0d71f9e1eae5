import { useNavigation } from '@react-navigation/native';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { Illustration } from '@/components/ui/Illustration';
import { ListCard, ListRow } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const STEPS = [
  { name: 'analysis', icon: ScanSmileyIcon },
  { name: 'routine', icon: ListChecksIcon },
  { name: 'progress', icon: ChartLineUpIcon },
] as const;

/** The prompt for a professional, whose Home leads with the agenda. */
export function FirstAnalysisRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={ScanSmileyIcon}
        title={t('home.firstAnalysis.action')}
        description={t('home.firstAnalysis.forProfessional')}
        onPress={() => navigation.navigate('AnalysisFlow')}
      />
    </ListCard>
  );
}

export function FirstAnalysisPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <HeroCard>
        <Row gap="sm">
          <Column isFlexible gap="sm">
            <Text variant="label" color="onDarkAccent">
              {t('home.firstAnalysis.overline')}
            </Text>
            <Heading color="onDark">{t('home.firstAnalysis.title')}</Heading>
            <Text variant="small" color="onDarkSecondary">
              {t('home.firstAnalysis.message')}
            </Text>
          </Column>
          {!isLargeText && <Illustration subject="selfie" size="small" />}
        </Row>
        <Button
          variant="light"
          icon={ScanSmileyIcon}
          label={t('home.firstAnalysis.action')}
          onPress={() => navigation.navigate('AnalysisFlow')}
        />
      </HeroCard>
      <SectionHeader title={t('home.firstAnalysis.stepsTitle')} />
      <ListCard>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`home.firstAnalysis.steps.${name}.title`)}
            description={t(`home.firstAnalysis.steps.${name}.description`)}
          />
        ))}
      </ListCard>
    </>
  );
}
