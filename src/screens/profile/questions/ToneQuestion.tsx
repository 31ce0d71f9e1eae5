import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, skinToneColors } from '@/theme';
import { formatToneLabel, useSkinEstimates } from '../useSkinEstimates';
import { SingleChoice } from './SingleChoice';
import type { QuestionProps } from './types';

const TONES = [1, 2, 3, 4, 5, 6] as const;

export function ToneQuestion({ control }: QuestionProps) {
  const { t } = useTranslation();
  const estimate = useSkinEstimates().tone;
  const options = [
    { value: null, icon: CameraIcon, title: t('profile.estimate.use'), description: estimate },
    ...TONES.map((value) => ({
      value,
      leading: <View style={[styles.swatch, { backgroundColor: skinToneColors[value - 1] }]} />,
      title: formatToneLabel(t, value),
      description: t(`profile.questions.tone.hints.tone${value}`),
    })),
  ];
  return <SingleChoice control={control} name="toneOverride" options={options} />;
}

const styles = StyleSheet.create({
  swatch: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
});
