import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { BirthDateField } from '@/components/account/BirthDateField';
import { ConsentField } from '@/components/account/ConsentField';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { PasswordField } from '@/components/account/PasswordField';
import { PhoneField } from '@/components/account/PhoneField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen } from '@/components/ui/FormScreen';
import { MINIMUM_AGE } from '@/domain/age';

export const EMPTY_SIGN_UP = { phone: '', birthDate: '', password: '', consent: false };

export type SignUpValues = typeof EMPTY_SIGN_UP;

interface SignUpFormProps extends FormProps<SignUpValues> {
  defaultValues: SignUpValues;
}

export function SignUpForm({ defaultValues, request, onSubmit }: SignUpFormProps) {
  const { t } = useTranslation();
  const { phone, birthDate, newPassword, consent } = createFieldSchemas(t);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues,
    resolver: createFormResolver(v.object({ phone, birthDate, password: newPassword, consent })),
  });

  return (
    <FormScreen
      subject="signUp"
      title={t('auth.signUp.title')}
      description={t('auth.signUp.description')}
      submitLabel={t('common.continue')}
      request={request}
      onSubmit={handleSubmit(onSubmit)}
    >
      <PhoneField
        control={control}
        name="phone"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <BirthDateField
        control={control}
        name="birthDate"
        hint={t('auth.signUp.birthDateHint', { age: MINIMUM_AGE })}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" isNew returnKeyType="done" />
      <ConsentField control={control} name="consent" label={t('auth.fields.consent')} />
    </FormScreen>
  );
}
