import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useLogIn } from '@/api/auth';
import type { Schemas } from '@/api/types';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { PasswordField } from '@/components/account/PasswordField';
import { PhoneField } from '@/components/account/PhoneField';
import { Button } from '@/components/ui/Button';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen } from '@/components/ui/FormScreen';

function SignInForm({ request, onSubmit }: FormProps<Schemas['LoginRequest']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, currentPassword } = createFieldSchemas(t);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { phone: '', password: '' },
    resolver: createFormResolver(v.object({ phone, password: currentPassword })),
  });
  const submitCredentials = handleSubmit((values) => onSubmit(values));

  return (
    <FormScreen
      subject="signIn"
      title={t('auth.signIn.title')}
      description={t('auth.signIn.description')}
      submitLabel={t('auth.signIn.submit')}
      request={request}
      onSubmit={submitCredentials}
    >
      <PhoneField
        control={control}
        name="phone"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={() => submitCredentials()}
      />
      <Button
        variant="link"
        isCompact
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { phone: getValues('phone') })}
      />
    </FormScreen>
  );
}

export function SignInScreen() {
  const logIn = useLogIn();
  return <SignInForm request={logIn} onSubmit={logIn.mutate} />;
}
