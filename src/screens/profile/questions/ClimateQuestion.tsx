import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useTranslation } from 'react-i18next';
import { SingleChoice } from './SingleChoice';
import type { QuestionProps } from './types';

const CLIMATES = [
  { value: 'humid', icon: DropIcon },
  { value: 'dry', icon: SunIcon },
  { value: 'temperate', icon: CloudSunIcon },
  { value: 'cold', icon: SnowflakeIcon },
] as const;

export function ClimateQuestion({ control }: QuestionProps) {
  const { t } = useTranslation();
  const options = CLIMATES.map(({ value, icon }) => ({
    value,
    icon,
    title: t(`terms.climate.${value}`),
    description: t(`profile.questions.climate.hints.${value}`),
  }));
  return <SingleChoice control={control} name="climate" options={options} />;
}
