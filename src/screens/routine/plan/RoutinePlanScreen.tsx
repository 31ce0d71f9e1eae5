import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { FootprintsIcon } from 'phosphor-react-native/src/icons/Footprints';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Routine, routineKeys } from '@/api/routine';
import { useRoutineConcerns } from '@/api/routineSuggestions';
import { GoalsRow } from '@/components/routine/GoalsRow';
import { usePlanProgress } from '@/components/routine/usePlanProgress';
import { Button } from '@/components/ui/Button';
import { BackHeader, SectionHeader } from '@/components/ui/Headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { getPlanPhase, PLAN_WEEK_COUNT } from '@/domain/plan';
import { colors, radii } from '@/theme';
import { RoutineQueryView } from '../RoutineQueryView';
import { ConcernPlanCard } from './ConcernPlanCard';
import { PlanTimeline } from './PlanTimeline';

const SKELETON_HEIGHT = 200;

function PlanHero({ progress }: { progress: ReturnType<typeof usePlanProgress> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { week, isFinished, isAnalysisDue, analysisText } = progress;
  return (
    <HeroCard>
      <Column gap="sm">
        <Heading color="onDark">
          {isFinished
            ? t('routine.plan.finishedTitle')
            : t('routine.plan.weekTitle', { week, weekCount: PLAN_WEEK_COUNT })}
        </Heading>
        <Text variant="small" color="onDarkSecondary">
          {t(`routine.plan.phase.${getPlanPhase(week)}`)}
        </Text>
      </Column>
      <Row aria-hidden gap="xs">
        {Array.from({ length: PLAN_WEEK_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.week,
              index < week && styles.pastWeek,
              index + 1 === week && styles.currentWeek,
            ]}
          />
        ))}
      </Row>
      <Text variant="smallStrong" color="onDarkAccent">
        {analysisText}
      </Text>
      {isAnalysisDue && (
        <Button
          variant="light"
          icon={ScanSmileyIcon}
          label={t('home.analyseAgain')}
          onPress={() => navigation.navigate('AnalysisFlow')}
        />
      )}
    </HeroCard>
  );
}

function Expectations({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <InlineQueryView query={useRoutineConcerns()} skeletonHeight={SKELETON_HEIGHT}>
      {(concerns) => (
        <>
          {!concerns.some(({ isGoal }) => isGoal) && (
            <Notice
              icon={TargetIcon}
              title={t('routine.plan.chooseGoals')}
              message={t('routine.plan.chooseGoalsMessage')}
              onPress={() => navigation.navigate('Goals')}
            />
          )}
          {concerns.length === 0 && (
            <Text color="textSecondary">{t('routine.plan.noConcern')}</Text>
          )}
          {concerns.map((coverage) => (
            <ConcernPlanCard key={coverage.concern} routine={routine} coverage={coverage} />
          ))}
        </>
      )}
    </InlineQueryView>
  );
}

function Plan({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = usePlanProgress(routine);
  return (
    <>
      <OfflineBanner />
      <PlanHero progress={progress} />
      <PlanTimeline routine={routine} today={progress.date} />
      <SectionHeader title={t('routine.plan.expectations')} />
      <Expectations routine={routine} />
      <SettingsGroup title={t('routine.plan.settings')}>
        <GoalsRow />
        <ListRow
          icon={FootprintsIcon}
          title={t('routine.setup.pace.name')}
          description={t(`routine.setup.pace.${routine.pace}.title`)}
          onPress={() => navigation.navigate('Pace')}
        />
      </SettingsGroup>
    </>
  );
}

export function RoutinePlanScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <Screen
      header={<BackHeader title={t('routine.plan.title')} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: routineKeys.all })}
    >
      <RoutineQueryView>{(routine) => <Plan routine={routine} />}</RoutineQueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.onDarkBorder },
  pastWeek: { backgroundColor: colors.onDarkAccent },
  currentWeek: { backgroundColor: colors.onDark },
});
