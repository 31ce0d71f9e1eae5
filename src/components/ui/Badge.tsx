import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';
import { colors, CONTROL_MAX_FONT_SCALE, radii, spacing, type Tone, tones } from '@/theme';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

/** A status label. Inside a `Column`, wrap it in a `Row` so that it does not stretch. */
export function Badge({ label, tone = 'neutral', icon: BadgeIcon }: BadgeProps) {
  const { color, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {BadgeIcon && <BadgeIcon size={14} weight="bold" color={colors[color]} />}
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
