import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRoutine } from '@/api/routine';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme';

interface ResultActionsProps {
  isProfessionalPrimary: boolean;
  onOpenTab: (tab: 'Routine' | 'Professionals') => void;
}

export function ResultActions({ isProfessionalPrimary, onOpenTab }: ResultActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routine = useRoutine().data;
  const isCramped = useIsCrampedText();
  const isCompact = useIsShortScreen() || isCramped;

  // The server has already brought an existing routine up to date with this analysis.
  const openRoutine = () => (routine ? onOpenTab('Routine') : navigation.navigate('RoutineSetup'));

  return (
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
        label={t('analysis.result.buildRoutine')}
        onPress={openRoutine}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
