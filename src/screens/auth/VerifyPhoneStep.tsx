import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignUp, useVerifyPhone } from '@/api/auth';
import type { Schemas } from '@/api/client';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { SmsCodeField } from './fields/SmsCodeField';
import { FormScreen } from './FormScreen';
import { describeSentSms } from './describeSentSms';
import { ResendButton } from './ResendButton';
import { useSmsCodeForm } from './useSmsCodeForm';

interface VerifyPhoneStepProps {
  signUpRequest: Schemas['SignUpRequest'];
  initialVerification: Schemas['Verification'];
}

export function VerifyPhoneStep({ signUpRequest, initialVerification }: VerifyPhoneStepProps) {
  const { t } = useTranslation();
  const [{ verificationId }, setVerification] = useState(initialVerification);
  const signUp = useSignUp();
  const verifyPhone = useVerifyPhone(verificationId);
  const { control, submit } = useSmsCodeForm(verifyPhone);

  const resendCode = async () => {
    verifyPhone.reset();
    setVerification(await signUp.mutateAsync(signUpRequest));
  };

  return (
    <FormScreen
      icon={ChatCircleDotsIcon}
      title={t('auth.smsCode.title')}
      description={describeSentSms(t, signUpRequest.phone)}
      submitLabel={t('auth.smsCode.submit')}
      request={verifyPhone}
      onSubmit={submit}
    >
      <Column gap="xs">
        <SmsCodeField control={control} name="code" autoFocus onComplete={submit} />
        <ResendButton onResend={resendCode} />
      </Column>
      <Notice tone="neutral" message={t('auth.smsCode.registeredHint')} />
    </FormScreen>
  );
}
