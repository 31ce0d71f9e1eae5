import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import { useAdapters } from '@/adapters/adapters';
import { type Period, PERIODS } from '@/api/routine';
import { PERIOD_ICONS } from '@/components/routine/periodIcons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { updateReminderSetting, useReminderSettings } from '@/store/reminderSettings';
import { showToast } from '@/store/toast';
import { colors, spacing } from '@/theme';
import { formatReminderTime, ReminderTimeSheet } from './ReminderTimeSheet';
import { useReminderPermission } from './useReminderPermission';

function ReminderCard({
  period,
  onSwitch,
}: {
  period: Period;
  onSwitch: (isEnabled: boolean) => void;
}) {
  const { t } = useTranslation();
  const setting = useReminderSettings()[period];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reminder = t(`routine.reminders.switch.${period}`);
  const time = formatReminderTime(setting);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconTile icon={PERIOD_ICONS[period]} tone={period === 'am' ? 'warning' : 'accent'} />
        }
        title={reminder}
        description={
          setting.isEnabled ? t('routine.reminders.everyDay') : t('routine.reminders.off')
        }
        trailing={
          <Switch
            accessibilityLabel={reminder}
            color={colors.accent}
            value={setting.isEnabled}
            onValueChange={onSwitch}
          />
        }
      />
      <Divider />
      <Row gap="sm" isWrapping style={styles.timeRow}>
        <Text variant="title" color={setting.isEnabled ? 'text' : 'textSecondary'}>
          {time}
        </Text>
        <Button
          variant="secondary"
          isCompact
          label={t('routine.reminders.changeTime')}
          accessibilityLabel={t('routine.reminders.changeTimeOf', { reminder, time })}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ReminderTimeSheet
        period={period}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const { am, pm } = useReminderSettings();
  const { isGranted, wasRequested, requestPermission } = useReminderPermission();
  const isBlocked = isGranted === false && (wasRequested || am.isEnabled || pm.isEnabled);

  async function switchReminder(period: Period, isSwitchedOn: boolean) {
    try {
      updateReminderSetting(period, { isEnabled: isSwitchedOn && (await requestPermission()) });
    } catch {
      showToast(t('routine.reminders.permissionFailed'));
    }
  }

  return (
    <Screen header={<BackHeader title={t('routine.reminders.title')} />}>
      {isBlocked ? (
        <Column gap="sm" role="alert">
          <Notice
            tone="warning"
            icon={BellSlashIcon}
            title={t('routine.reminders.deniedTitle')}
            message={t('routine.reminders.deniedMessage')}
          />
          <Button label={t('common.openSettings')} onPress={() => systemSettings.open()} />
        </Column>
      ) : (
        <PageTitle
          subject="routine"
          title={t('routine.reminders.heading')}
          description={t('routine.reminders.description')}
        />
      )}
      {PERIODS.map((period) => (
        <ReminderCard
          key={period}
          period={period}
          onSwitch={(isOn) => switchReminder(period, isOn)}
        />
      ))}
      {/* Android 12 and later grant exact alarms only to clock and calendar apps. */}
      {Platform.OS === 'android' && (
        <Notice tone="neutral" message={t('routine.reminders.inexact')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  timeRow: { paddingVertical: spacing.md, justifyContent: 'space-between' },
});
