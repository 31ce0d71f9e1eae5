import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme';
import { Illustration } from './Illustration';
import type { IllustrationSubject } from './illustrations/subjects';
import { Column } from './Stack';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  subject: IllustrationSubject;
  title: string;
  message: string;
  /** For a state below other controls: a short screen omits the illustration. */
  isCompact?: boolean;
  /** The action, usually one `Button`. */
  children?: ReactNode;
}

export function EmptyState({ subject, title, message, isCompact, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="xl" style={styles.state}>
      {!(isCompact && isShortScreen) && (
        <View style={styles.illustration}>
          <Illustration subject={subject} />
        </View>
      )}
      <Column gap="sm">
        <Heading isCentered>{title}</Heading>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  illustration: { alignSelf: 'center' },
});
