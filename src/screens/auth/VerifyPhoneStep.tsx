import { useState } from 'react';
import { useSignUp, useVerifyPhone } from '@/api/auth';
import type { Schemas } from '@/api/types';
import { SmsCodeStep } from './SmsCodeStep';

interface VerifyPhoneStepProps {
  signUpRequest: Schemas['SignUpRequest'];
  initialVerification: Schemas['Verification'];
}

export function VerifyPhoneStep({ signUpRequest, initialVerification }: VerifyPhoneStepProps) {
  const [{ verificationId }, setVerification] = useState(initialVerification);
  const signUp = useSignUp();
  return (
    <SmsCodeStep
      phone={signUpRequest.phone}
      confirmation={useVerifyPhone(verificationId)}
      onResend={() => signUp.mutateAsync(signUpRequest).then(setVerification)}
    />
  );
}
