import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckClinicCode, useClinicSignUp } from '@/api/clinicCodes';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { ClinicCodeForm } from './ClinicCodeForm';
import { ClinicPasswordForm } from './ClinicPasswordForm';

const ACCEPTANCE = {
  consentAccepted: true,
  disclaimerAccepted: true,
  analysisConsentAccepted: true,
} as const;

/** The code, then a password. The new session opens on `ClinicResultScreen`. */
export function ClinicSignUpScreen() {
  const { t } = useTranslation();
  const [values, setValues] = useState<Schemas['ClinicCodeRequest']>({ code: '' });
  const [isPhoneRequired, setIsPhoneRequired] = useState(false);
  const checkCode = useCheckClinicCode();
  const signUp = useClinicSignUp();

  usePreventRemove(checkCode.isSuccess, () => {
    if (signUp.isPending) return;
    checkCode.reset();
    signUp.reset();
  });

  const submitCode = (submittedValues: Schemas['ClinicCodeRequest']) => {
    setValues(submittedValues);
    checkCode.mutate(submittedValues, {
      onError: (error) => hasErrorCode(error, 'too_many_attempts') && setIsPhoneRequired(true),
    });
  };

  if (checkCode.isSuccess) {
    return (
      <ClinicPasswordForm
        phoneSuffix={checkCode.data.phoneSuffix}
        request={signUp}
        onSubmit={({ password }) => signUp.mutate({ ...values, password, ...ACCEPTANCE })}
      />
    );
  }
  return (
    <ClinicCodeForm
      defaultValues={values}
      isPhoneRequired={isPhoneRequired}
      submitLabel={t('common.continue')}
      request={checkCode}
      onSubmit={submitCode}
    />
  );
}
