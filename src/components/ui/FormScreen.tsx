import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '@/api/errors';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { BackHeader } from './Headers';
import { Illustration } from './Illustration';
import { Screen } from './Screen';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';

const ILLUSTRATION_SIZE = 112;

/** The state of the request that a form submits. A TanStack mutation satisfies it. */
interface RequestState {
  isPending: boolean;
  error: unknown;
}

/** For an error that the form shows beside a field instead of above the button. */
export function omitErrorCode({ isPending, error }: RequestState, errorCode: string): RequestState {
  return { isPending, error: hasErrorCode(error, errorCode) ? null : error };
}

export interface FormProps<Values> {
  request: RequestState;
  onSubmit: (values: Values) => void;
}

interface FormScreenProps {
  /** `null` on the first screen of a stack. */
  header?: ReactNode;
  /** The illustration's badge. A short screen has no illustration, because the fields need the space. */
  icon: Icon;
  title: string;
  description: string;
  submitLabel: string;
  request: RequestState;
  onSubmit: () => void;
  children: ReactNode;
}

/** The layout of a short form. Its button and request error stay above the keyboard. */
export function FormScreen({
  header = <BackHeader />,
  icon,
  title,
  description,
  submitLabel,
  request,
  onSubmit,
  children,
}: FormScreenProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={request.error} />
          <Button label={submitLabel} isLoading={request.isPending} onPress={onSubmit} />
        </>
      }
    >
      <Column gap="sm">
        <Row gap="lg" style={styles.titleRow}>
          <Heading style={styles.title}>{title}</Heading>
          {!isShortScreen && <Illustration icon={icon} size={ILLUSTRATION_SIZE} />}
        </Row>
        <Text color="textSecondary">{description}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ titleRow: { alignItems: 'flex-end' }, title: { flex: 1 } });
