import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { BackHeader, PageTitle } from '@/components/Headers';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

/** The state of the request that a form submits. A TanStack mutation satisfies it. */
interface RequestState {
  isPending: boolean;
  error: unknown;
}

export interface FormProps<Values> {
  request: RequestState;
  onSubmit: (values: Values) => void;
}

interface FormScreenProps {
  /** `null` on the first screen of a stack. */
  header?: ReactNode;
  /** Left out on a short screen, where the fields need the room. */
  icon?: Icon;
  title: string;
  description: string;
  submitLabel: string;
  request: RequestState;
  onSubmit: () => void;
  children: ReactNode;
}

/** The layout of every account form. Its button and request error stay above the keyboard. */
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
      {icon && !isShortScreen && <IconTile icon={icon} size={56} />}
      <PageTitle title={title} description={description} />
      {children}
    </Screen>
  );
}
