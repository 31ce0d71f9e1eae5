import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ApiError } from '@/api/errors';
import type { Write } from '@/api/useWrite';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { createFieldSchemas } from './fieldSchemas';

/** A form whose one field is an SMS code. A code that the server rejects is cleared. */
export function useSmsCodeForm<Data>(confirmation: Write<Data, string>) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { code: '' },
    resolver: createFormResolver(v.object({ code: createFieldSchemas(t).smsCode })),
  });
  const submitCode = handleSubmit(({ code }) =>
    confirmation.mutate(code, { onError: (error) => error instanceof ApiError && reset() }),
  );
  return { control, submitCode };
}
