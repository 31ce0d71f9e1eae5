import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { Account } from '@/api/account';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { keepPhoneOnOneLine } from '@/components/account/keepPhoneOnOneLine';
import { PasswordField } from '@/components/account/PasswordField';
import { PhoneField } from '@/components/account/PhoneField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen, omitErrorCode } from '@/components/ui/FormScreen';
import { formatPhone } from '@/formatting/phone';

interface ChangePhoneFormProps extends FormProps<Schemas['PhoneChangeRequest']> {
  account: Account;
  isRepeatedProof?: boolean;
  defaultValues?: Schemas['PhoneChangeRequest'];
}

export function ChangePhoneForm({
  account,
  isRepeatedProof,
  defaultValues,
  request,
  onSubmit,
}: ChangePhoneFormProps) {
  const { t } = useTranslation();
  const purpose = isRepeatedProof ? 'repeated' : account.phoneStatus;
  const { phone, currentPassword } = createFieldSchemas(t);
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: defaultValues ?? {
      phone: purpose === 'unverified' || isRepeatedProof ? formatPhone(account.phone) : '',
      password: '',
    },
    resolver: createFormResolver(v.object({ phone, password: currentPassword })),
  });
  const submitValues = handleSubmit((values) => onSubmit(values));

  useEffect(() => {
    if (!hasErrorCode(request.error, 'invalid_credentials')) return;
    const message = t('auth.changePassword.currentPasswordWrong');
    setError('password', { message }, { shouldFocus: true });
  }, [request.error, setError, t]);

  return (
    <FormScreen
      subject="smsCode"
      title={t(`auth.changePhone.${purpose}.title`)}
      description={t(`auth.changePhone.${purpose}.description`, {
        phone: keepPhoneOnOneLine(account.phone),
      })}
      submitLabel={t('auth.reset.sendCode')}
      request={omitErrorCode(request, 'invalid_credentials')}
      onSubmit={submitValues}
    >
      <PhoneField
        control={control}
        name="phone"
        label={t(purpose === 'verified' ? 'auth.changePhone.newPhone' : 'auth.fields.phone')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.changePassword.currentPassword')}
        returnKeyType="go"
        onSubmitEditing={() => submitValues()}
      />
    </FormScreen>
  );
}
