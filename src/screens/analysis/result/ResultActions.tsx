import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { useBuildRoutine } from '@/api/routine';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useBottomMargin } from '@/hooks/useBottomInset';
import { colors, sizes, spacing } from '@/theme';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

interface ResultActionsProps {
  isProfessionalPrimary: boolean;
  onOpenTab: (tab: 'Routine' | 'Doctors') => void;
}

/** The disclaimer and the two next steps, which stay below the scrolling result. */
export function ResultActions({ isProfessionalPrimary, onOpenTab }: ResultActionsProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const buildRoutine = useBuildRoutine();
  const isCompact = useIsShortScreen();
  const paddingBottom = useBottomMargin();

  const openRoutine = () => {
    haptics.play('success');
    onOpenTab('Routine');
  };

  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom }]}>
      <ErrorNotice error={buildRoutine.error} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('analysis.result.disclaimer')}
      </Text>
      <Row gap="sm" isWrapping style={isProfessionalPrimary && styles.reversed}>
        <Button
          variant={isProfessionalPrimary ? 'primary' : 'secondary'}
          isCompact={isCompact}
          label={t('analysis.result.seeProfessional')}
          onPress={() => onOpenTab('Doctors')}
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
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  reversed: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
