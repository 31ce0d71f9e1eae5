import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ConsentField } from '@/components/account/ConsentField';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { PasswordField } from '@/components/account/PasswordField';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen } from '@/components/ui/FormScreen';

interface ClinicPasswordFormProps extends FormProps<{ password: string }> {
  phoneSuffix: string;
}

export function ClinicPasswordForm({ phoneSuffix, request, onSubmit }: ClinicPasswordFormProps) {
  const { t } = useTranslation();
  const { newPassword, analysisConsent, consent } = createFieldSchemas(t);
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '', analysisConsent: false, consent: false },
    resolver: createFormResolver(v.object({ password: newPassword, analysisConsent, consent })),
  });

  return (
    <FormScreen
      subject="professionals"
      title={t('auth.clinicCode.passwordTitle')}
      description={t('auth.clinicCode.passwordDescription', { phoneSuffix })}
      submitLabel={t('auth.clinicCode.submit')}
      request={request}
      onSubmit={handleSubmit(onSubmit)}
    >
      <PasswordField control={control} name="password" isNew returnKeyType="done" />
      <CheckboxField
        control={control}
        name="analysisConsent"
        label={t('auth.clinicCode.analysisConsent')}
      />
      <ConsentField control={control} name="consent" label={t('auth.fields.consent')} />
    </FormScreen>
  );
}
