import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useChangePassword } from '@/api/auth';
import { hasErrorCode } from '@/api/errors';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { PasswordField } from '@/components/account/PasswordField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { FormScreen, omitErrorCode } from '@/components/ui/FormScreen';
import { showToast } from '@/store/toast';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const { currentPassword, newPassword } = createFieldSchemas(t);
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: createFormResolver(v.object({ currentPassword, newPassword })),
  });

  const submitPasswords = handleSubmit((values) =>
    changePassword.mutate(values, {
      onSuccess() {
        showToast(t('auth.changePassword.saved'));
        navigation.goBack();
      },
      onError(error) {
        if (!hasErrorCode(error, 'invalid_credentials')) return;
        const message = t('auth.changePassword.currentPasswordWrong');
        setError('currentPassword', { message }, { shouldFocus: true });
      },
    }),
  );

  return (
    <FormScreen
      subject="password"
      title={t('auth.changePassword.title')}
      description={t('auth.changePassword.description')}
      submitLabel={t('auth.changePassword.submit')}
      request={omitErrorCode(changePassword, 'invalid_credentials')}
      onSubmit={submitPasswords}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('auth.changePassword.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('auth.fields.newPassword')}
        isNew
      />
    </FormScreen>
  );
}
