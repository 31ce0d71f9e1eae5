import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Period } from '@/api/routine';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getPeriodHours } from '@/domain/schedule';
import { updateReminderSetting, useReminderSettings } from '@/store/reminderSettings';

const MINUTE_STEP = 5;
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => index * MINUTE_STEP);

const padNumber = (value: number) => String(value).padStart(2, '0');

export function formatReminderTime({ hour, minute }: { hour: number; minute: number }): string {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

interface NumberChoicesProps {
  label: string;
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

function NumberChoices({ label, values, selectedValue, onSelect }: NumberChoicesProps) {
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
        {values.map((value) => (
          <Column key={value} style={styles.choice}>
            <Chip
              role="radio"
              label={padNumber(value)}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

interface ReminderTimeSheetProps {
  period: Period;
  isOpen: boolean;
  onClose: () => void;
}

/** Each selection is saved immediately. */
export function ReminderTimeSheet({ period, isOpen, onClose }: ReminderTimeSheetProps) {
  const { t } = useTranslation();
  const setting = useReminderSettings()[period];
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`routine.reminders.switch.${period}`)}
      footer={<Button label={t('routine.reminders.done')} onPress={onClose} />}
    >
      <Text variant="display" isCentered>
        {formatReminderTime(setting)}
      </Text>
      <NumberChoices
        label={t('routine.reminders.hour')}
        values={getPeriodHours(period)}
        selectedValue={setting.hour}
        onSelect={(hour) => updateReminderSetting(period, { hour })}
      />
      <NumberChoices
        label={t('routine.reminders.minute')}
        values={MINUTES}
        selectedValue={setting.minute}
        onSelect={(minute) => updateReminderSetting(period, { minute })}
      />
    </Sheet>
  );
}

// Digits differ in width, so a minimum width aligns the chips in columns.
const styles = StyleSheet.create({ choice: { minWidth: 56 } });
