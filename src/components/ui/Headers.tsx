import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { IconButton } from './IconButton';
import { Illustration } from './Illustration';
import type { IllustrationSubject } from './illustrations/subjects';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** An `IconButton` in place of the profile button. */
  action?: ReactNode;
  /** An `IconButton` before it. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, action, children }: TabHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <Column isFlexible gap="xs">
        <Text variant="label" color="textSecondary">
          {overline}
        </Text>
        <Heading>{title}</Heading>
      </Column>
      {children}
      {action ?? (
        <IconButton
          icon={UserIcon}
          accessibilityLabel={t('common.openProfile')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </Row>
  );
}

interface BackHeaderProps {
  title?: string;
  /** Replaces the default of leaving the screen. */
  onBack?: () => void;
  /** Follows the title, such as a progress bar or an `IconButton`. */
  children?: ReactNode;
}

export function BackHeader({ title, onBack, children }: BackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <IconButton
        icon={CaretLeftIcon}
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {title && (
        <Column isFlexible>
          <Heading variant="section">{title}</Heading>
        </Column>
      )}
      {children}
    </Row>
  );
}

interface PageTitleProps {
  title: string;
  description?: string;
  /** Omitted on a short screen and with large text, where the content needs the space. */
  subject?: IllustrationSubject;
}

/** The heading and description at the top of a form screen. */
export function PageTitle({ title, description, subject }: PageTitleProps) {
  const isShortScreen = useIsShortScreen();
  const isCramped = useIsCrampedText();
  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.titleRow}>
        <Heading style={styles.title}>{title}</Heading>
        {subject && !isShortScreen && !isCramped && <Illustration subject={subject} size="small" />}
      </Row>
      {description && <Text color="textSecondary">{description}</Text>}
    </Column>
  );
}

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row gap="md">
      <Column isFlexible>
        <Heading variant="section">{title}</Heading>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ titleRow: { alignItems: 'flex-end' }, title: { flex: 1 } });
