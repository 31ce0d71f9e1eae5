import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Routine } from '@/api/routine';
import { usePlanProgress } from '@/components/routine/usePlanProgress';
import { useRoutineChecklist } from '@/components/routine/useRoutineChecklist';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/theme';

function AnalyseAgainButton({ isPrimary }: { isPrimary?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={isPrimary ? 'light' : 'translucent'}
      isCompact={!isPrimary}
      icon={isPrimary ? ScanSmileyIcon : undefined}
      label={t('home.analyseAgain')}
      onPress={() => navigation.navigate('AnalysisFlow')}
    />
  );
}

function PlanAction({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAnalysisDue, weekText, analysisText } = usePlanProgress(routine);
  const { period, doneCount, isComplete } = useRoutineChecklist(routine);
  const openPlan = () => navigation.navigate('RoutinePlan');

  function renderPrimaryButton() {
    if (isAnalysisDue) return <AnalyseAgainButton isPrimary />;
    if (isComplete)
      return (
        <Button
          variant="light"
          icon={CalendarDotsIcon}
          label={t('routine.plan.open')}
          onPress={openPlan}
        />
      );
    return (
      <Button
        variant="light"
        icon={PlayIcon}
        label={t(`routine.guided.${doneCount > 0 ? 'continue' : 'open'}.${period}`)}
        onPress={() => navigation.navigate('GuidedRoutine', { period })}
      />
    );
  }

  return (
    <Column gap="md">
      {renderPrimaryButton()}
      <Row gap="sm" isWrapping>
        <Touchable onPress={openPlan} style={styles.plan}>
          <Text variant="captionStrong" color="onDark">
            {weekText}
          </Text>
          <Text variant="caption" color="onDarkSecondary">
            {analysisText}
          </Text>
        </Touchable>
        {!isAnalysisDue && <AnalyseAgainButton />}
      </Row>
    </Column>
  );
}

/** The plan decides: an analysis when one is due, else this period's steps, else the plan itself. */
export function MainAction({ routine }: { routine: Routine | null | undefined }) {
  return routine ? <PlanAction routine={routine} /> : <AnalyseAgainButton />;
}

const styles = StyleSheet.create({
  plan: { flexGrow: 1, flexBasis: 130, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
