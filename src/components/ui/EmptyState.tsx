import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing, type Tone } from '@/theme';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  /** For a state below other controls: a short screen omits the illustration. */
  isCompact?: boolean;
  /** The action, usually one `Button`. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, isCompact, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="xl" style={styles.state}>
      {!(isCompact && isShortScreen) && <Illustration icon={icon} tone={tone} />}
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
});
