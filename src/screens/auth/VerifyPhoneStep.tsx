import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignUp, useVerifyPhone } from '@/api/auth';
import type { Schemas } from '@/api/types';
import { describeSentSms } from '@/components/account/describeSentSms';
import { ResendButton } from '@/components/account/ResendButton';
import { SmsCodeField } from '@/components/account/SmsCodeField';
import { useSmsCodeForm } from '@/components/account/useSmsCodeForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';

interface VerifyPhoneStepProps {
  signUpRequest: Schemas['SignUpRequest'];
  initialVerification: Schemas['Verification'];
}

export function VerifyPhoneStep({ signUpRequest, initialVerification }: VerifyPhoneStepProps) {
  const { t } = useTranslation();
  const [{ verificationId }, setVerification] = useState(initialVerification);
  const signUp = useSignUp();
  const verifyPhone = useVerifyPhone(verificationId);
  const { control, submitCode } = useSmsCodeForm(verifyPhone);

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
      onSubmit={submitCode}
    >
      <Column gap="xs">
        <SmsCodeField control={control} name="code" autoFocus onComplete={submitCode} />
        <ResendButton onResend={resendCode} />
      </Column>
      <Notice tone="neutral" message={t('auth.smsCode.registeredHint')} />
    </FormScreen>
  );
}
