import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useConfirmPasswordReset, useRequestPasswordReset } from '@/api/auth';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { BirthDateField } from '@/components/account/BirthDateField';
import { toIsoBirthDate } from '@/components/account/birthDateText';
import { createFieldSchemas, SMS_CODE_LENGTH } from '@/components/account/fieldSchemas';
import { keepPhoneOnOneLine } from '@/components/account/keepPhoneOnOneLine';
import { PasswordField } from '@/components/account/PasswordField';
import { ResendButton } from '@/components/account/ResendButton';
import { SmsCodeField } from '@/components/account/SmsCodeField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { FormScreen, omitErrorCode } from '@/components/ui/FormScreen';
import { Column } from '@/components/ui/Stack';
import { createRecoveryCodeSchema, RecoveryCodeField } from './RecoveryCodeField';

interface ConfirmResetStepProps {
  phone: string;
  initialVerification: Schemas['ResetVerification'];
}

/** The form for the code and the new password. `birth_date_required` adds the birth date. */
export function ConfirmResetStep({ phone, initialVerification }: ConfirmResetStepProps) {
  const { t } = useTranslation();
  const [{ verificationId, codeLength }, setVerification] = useState(initialVerification);
  const [isBirthDateRequired, setIsBirthDateRequired] = useState(false);
  const requestReset = useRequestPasswordReset();
  const confirmReset = useConfirmPasswordReset();
  const isRecovery = codeLength !== SMS_CODE_LENGTH;

  const fields = createFieldSchemas(t);
  const { control, handleSubmit, resetField, setFocus } = useForm({
    defaultValues: { code: '', password: '', birthDate: '' },
    resolver: createFormResolver(
      v.object({
        code: isRecovery ? createRecoveryCodeSchema(t) : fields.smsCode,
        password: fields.newPassword,
        birthDate: isBirthDateRequired ? fields.birthDate : v.string(),
      }),
    ),
  });

  const submitReset = handleSubmit(({ code, password, birthDate }) =>
    confirmReset.mutate(
      {
        verificationId,
        code,
        password,
        birthDate: isBirthDateRequired ? toIsoBirthDate(birthDate) : undefined,
      },
      {
        onError(error) {
          if (hasErrorCode(error, 'birth_date_required')) setIsBirthDateRequired(true);
        },
      },
    ),
  );

  const resendCode = async () => {
    confirmReset.reset();
    setVerification(await requestReset.mutateAsync({ phone }));
    resetField('code');
  };

  return (
    <FormScreen
      subject="password"
      title={t('auth.reset.confirmTitle')}
      description={t(isRecovery ? 'auth.reset.recoveryDescription' : 'auth.reset.codeDescription', {
        phone: keepPhoneOnOneLine(phone),
      })}
      submitLabel={t('auth.reset.submit')}
      request={omitErrorCode(confirmReset, 'birth_date_required')}
      onSubmit={submitReset}
    >
      <Column gap="xs">
        {isRecovery ? (
          <RecoveryCodeField control={control} name="code" autoFocus />
        ) : (
          <SmsCodeField
            control={control}
            name="code"
            autoFocus
            onComplete={() => setFocus('password')}
          />
        )}
        {!isRecovery && (
          <ResendButton onResend={resendCode} successMessage={t('auth.reset.resent')} />
        )}
      </Column>
      <PasswordField control={control} name="password" label={t('auth.fields.newPassword')} isNew />
      {isBirthDateRequired && (
        <BirthDateField
          control={control}
          name="birthDate"
          hint={t('auth.errors.birth_date_required')}
          autoFocus
        />
      )}
    </FormScreen>
  );
}
