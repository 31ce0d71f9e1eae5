import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { useTranslation } from 'react-i18next';
import type { Routine } from '@/api/routine';
import { usePlanProgress } from '@/components/routine/usePlanProgress';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { useReminderSettings } from '@/store/reminderSettings';

export function RoutineHeader({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { am, pm } = useReminderSettings();
  return (
    <TabHeader
      overline={usePlanProgress(routine).weekText}
      title={t('routine.title')}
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
