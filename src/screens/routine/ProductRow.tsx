import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StepImage } from '@/components/routine/StepImage';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { type ColorName, spacing } from '@/theme';

interface ProductRowProps {
  image: ComponentProps<typeof StepImage>['step'];
  name: string;
  note?: string;
  noteColor?: ColorName;
  /** A control of its own, which moves below the text when that needs the room. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Below the note. */
  children?: ReactNode;
}

/** A product in one of the routine's lists. */
export function ProductRow({
  image,
  name,
  note,
  noteColor = 'textSecondary',
  trailing,
  onPress,
  children,
}: ProductRowProps) {
  const isCramped = useIsCrampedText();
  const content = (
    <>
      <StepImage step={image} size={isCramped ? 40 : 52} />
      <Column isFlexible style={styles.texts}>
        <Text variant="smallStrong">{name}</Text>
        {note && (
          <Text variant="caption" color={noteColor}>
            {note}
          </Text>
        )}
        {children}
      </Column>
    </>
  );
  const mainStyle = [styles.main, !isCramped && styles.flexible];
  const Container = isCramped ? Column : Row;
  return (
    <Container gap="sm" style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <Row style={mainStyle}>{content}</Row>
      )}
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  main: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  texts: { gap: 2 },
});
