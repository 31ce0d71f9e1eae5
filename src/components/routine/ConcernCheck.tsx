import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/api/account';
import { useUpdateProfile } from '@/api/profile';
import { type Routine, useRoutine } from '@/api/routine';
import { useRoutineConcerns } from '@/api/routineSuggestions';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/theme';
import { CoverageNote } from './CoverageNote';

type ConcernKey = Schemas['ConcernKey'];

function RoutineCoverage({ routine, concernKey }: { routine: Routine; concernKey: ConcernKey }) {
  const coverage = useRoutineConcerns().data?.find(({ concern }) => concern === concernKey);
  return (
    coverage &&
    coverage.gap?.reason !== 'rejected' && <CoverageNote routine={routine} coverage={coverage} />
  );
}

/** Follows a concern of the latest result: what the routine does about it, and a yes-or-no check. */
export function ConcernCheck({ concernKey }: { concernKey: ConcernKey }) {
  const { t } = useTranslation();
  const profile = useAccount().data?.profile;
  const routine = useRoutine().data;
  const updateProfile = useUpdateProfile();
  if (!profile) return null;

  const pendingAnswers = updateProfile.isPending
    ? updateProfile.variables?.concernAnswers
    : undefined;
  const isGoal = profile.goals.includes(concernKey);
  const answer = (pendingAnswers ?? profile.concernAnswers)[concernKey];
  const question = t(isGoal ? 'routine.setup.check.goal' : 'routine.setup.check.question');

  return (
    <Column gap="sm" style={styles.check}>
      {routine && answer !== false && <RoutineCoverage routine={routine} concernKey={concernKey} />}
      <Row gap="sm" isWrapping>
        <Text variant="small" color="textSecondary" style={styles.question}>
          {question}
        </Text>
        {!isGoal && (
          <Row role="radiogroup" aria-label={question} gap="sm">
            {[true, false].map((value) => {
              const label = t(value ? 'routine.setup.check.yes' : 'routine.setup.check.no');
              return (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  accessibilityLabel={t('routine.setup.check.answer', {
                    concern: t(`terms.concern.${concernKey}`),
                    answer: label,
                  })}
                  isSelected={answer === value}
                  onPress={() => updateProfile.mutate({ concernAnswers: { [concernKey]: value } })}
                />
              );
            })}
          </Row>
        )}
      </Row>
      {answer === false && <Text variant="small">{t('routine.setup.check.rejected')}</Text>}
      <ErrorNotice error={updateProfile.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  check: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  question: { flexGrow: 1, flexBasis: 110 },
});
