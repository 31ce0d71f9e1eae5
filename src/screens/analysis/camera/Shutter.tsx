import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/theme';

const SHUTTER_SIZE = 76;

interface ShutterProps {
  color: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function Shutter({ color, isBusy, isDisabled, onPress }: ShutterProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('analysis.camera.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.ring, { borderColor: color }]}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.accentGraphic} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  disc: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
