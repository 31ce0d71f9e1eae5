import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useRequestPasswordReset } from '@/api/auth';
import type { Schemas } from '@/api/types';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { PhoneField } from '@/components/account/PhoneField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen } from '@/components/ui/FormScreen';
import type { RootScreenProps } from '@/navigation/types';
import { ConfirmResetStep } from './ConfirmResetStep';

interface ResetFormProps extends FormProps<Schemas['ResetRequest']> {
  defaultValues: Schemas['ResetRequest'];
}

function ResetForm({ defaultValues, request, onSubmit }: ResetFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: createFormResolver(v.object({ phone: createFieldSchemas(t).phone })),
  });
  return (
    <FormScreen
      subject="password"
      title={t('auth.reset.title')}
      description={t('auth.reset.description')}
      submitLabel={t('auth.reset.sendCode')}
      request={request}
      onSubmit={handleSubmit(onSubmit)}
    >
      <PhoneField control={control} name="phone" autoFocus={defaultValues.phone === ''} />
    </FormScreen>
  );
}

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const [values, setValues] = useState({ phone: route.params.phone });
  const requestReset = useRequestPasswordReset();
  usePreventRemove(requestReset.isSuccess, () => requestReset.reset());

  const submitPhone = (submittedValues: Schemas['ResetRequest']) => {
    setValues(submittedValues);
    requestReset.mutate(submittedValues);
  };

  if (requestReset.isSuccess) {
    return <ConfirmResetStep phone={values.phone} initialVerification={requestReset.data} />;
  }
  return <ResetForm defaultValues={values} request={requestReset} onSubmit={submitPhone} />;
}
