import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/api/routine';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { useReminderSettings } from '@/store/reminderSettings';

const MINUTES_PER_STEP = 0.75;

interface RoutineHeaderProps {
  stepCount: number;
  /** Set once every step of the shown period is done. */
  finishedPeriod?: Period;
}

export function RoutineHeader({ stepCount, finishedPeriod }: RoutineHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { am, pm } = useReminderSettings();
  const minutes = Math.round(stepCount * MINUTES_PER_STEP);
  return (
    <TabHeader
      overline={t('routine.summary', { count: stepCount, minutes })}
      title={finishedPeriod ? t(`routine.finished.heading.${finishedPeriod}`) : t('routine.title')}
      action={
        <IconButton
          icon={am.isEnabled || pm.isEnabled ? BellRingingIcon : BellIcon}
          accessibilityLabel={t('routine.reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
        />
      }
    />
  );
}
