import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/errors';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { BackHeader, PageTitle } from './Headers';
import type { IllustrationSubject } from './illustrations/subjects';
import { Screen } from './Screen';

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
  subject: IllustrationSubject;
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
  subject,
  title,
  description,
  submitLabel,
  request,
  onSubmit,
  children,
}: FormScreenProps) {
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
      <PageTitle title={title} description={description} subject={subject} />
      {children}
    </Screen>
  );
}
