import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { avatarColors, radii } from '@/theme';

const HONORIFIC = /^(dr\.?[aª]?|doutora?)\.?\s+/i;

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .replace(HONORIFIC, '')
    .split(/\s+/)
    .map(([initial]) => initial);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/** Initials, in a colour that the name determines. Omitted with large text, which needs the width. */
export function Avatar({ name, size }: { name: string; size: number }) {
  if (useIsLargeText()) return null;
  const { background, text } = avatarColors[name.length % avatarColors.length] ?? avatarColors[0];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        variant="section"
        maxFontSizeMultiplier={1}
        style={{ color: text, fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
