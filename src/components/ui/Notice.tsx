import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, radii, spacing, type Tone, tones } from '@/theme';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  onPress?: () => void;
}

/** A tinted banner inside a screen's content. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon: NoticeIcon = InfoIcon,
  onPress,
}: NoticeProps) {
  const isLargeText = useIsLargeText();
  const { color, background } = tones[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      {!isLargeText && <NoticeIcon size={20} color={colors[color]} />}
      <Column isFlexible>
        {title && (
          <Text variant="smallStrong" color={color}>
            {title}
          </Text>
        )}
        <Text variant="small" color={color}>
          {message}
        </Text>
      </Column>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <CaretRightIcon size={16} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
