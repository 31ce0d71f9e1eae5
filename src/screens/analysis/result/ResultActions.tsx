import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { useBuildRoutine } from '@/api/routine';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Stack';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme';

interface ResultActionsProps {
  isProfessionalPrimary: boolean;
  onOpenTab: (tab: 'Routine' | 'Professionals') => void;
}

export function ResultActions({ isProfessionalPrimary, onOpenTab }: ResultActionsProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const buildRoutine = useBuildRoutine();
  const isCompact = useIsShortScreen();

  const openRoutine = () => {
    haptics.play('success');
    onOpenTab('Routine');
  };

  return (
    <>
      <ErrorNotice error={buildRoutine.error} />
      <Row gap="sm" isWrapping style={isProfessionalPrimary && styles.reversed}>
        <Button
          variant={isProfessionalPrimary ? 'primary' : 'secondary'}
          isCompact={isCompact}
          label={t('analysis.result.seeProfessional')}
          onPress={() => onOpenTab('Professionals')}
          style={styles.button}
        />
        <Button
          variant={isProfessionalPrimary ? 'secondary' : 'primary'}
          isCompact={isCompact}
          isLoading={buildRoutine.isPending}
          label={t('analysis.result.buildRoutine')}
          onPress={() => buildRoutine.mutate(undefined, { onSuccess: openRoutine })}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
