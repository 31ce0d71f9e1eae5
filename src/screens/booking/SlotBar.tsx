import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Slot } from '@/api/professionals';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatSlotStart } from '@/formatting/slots';

interface SlotBarProps {
  slot: Slot | undefined;
  /** Shown above the slot's start. */
  caption: string | undefined;
  actionLabel: string;
  isLoading?: boolean;
  onPress: (slot: Slot) => void;
}

/** A footer with the chosen slot and the action that takes it. */
export function SlotBar({ slot, caption, actionLabel, isLoading, onPress }: SlotBarProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column isFlexible>
        {slot && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <Text variant="cardTitle" color={slot ? 'text' : 'textSecondary'}>
          {slot ? formatSlotStart(slot) : t('booking.detail.chooseSlot')}
        </Text>
      </Column>
      <Button
        label={actionLabel}
        isDisabled={!slot}
        isLoading={isLoading}
        onPress={() => slot && onPress(slot)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: '38%' } });
