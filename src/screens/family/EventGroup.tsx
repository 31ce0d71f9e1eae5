import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { describeEvent } from '@/components/family/describeEvent';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/formatting/family';
import { capitalize } from '@/formatting/text';
import { spacing } from '@/theme';

interface EventGroupProps {
  kind: 'news' | 'history';
  events: Schemas['FamilyEvent'][];
}

/** Renders nothing without events. */
export function EventGroup({ kind, events }: EventGroupProps) {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  return (
    <SettingsGroup title={t(`family.events.${kind}`)}>
      {events.map((event) => (
        <Column key={event.id} style={styles.row}>
          <Text variant={kind === 'news' ? 'smallStrong' : 'small'}>{describeEvent(t, event)}</Text>
          <Text variant="caption" color="textSecondary">
            {capitalize(formatInstant(event.createdAt))}
          </Text>
        </Column>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
