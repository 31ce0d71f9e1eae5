import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn } from '@/api/auth';
import { useCheckClinicCode, useClinicSignUp } from '@/api/clinicCodes';
import { ResultLayout } from '@/components/analysis/result/ResultLayout';
import { Button } from '@/components/ui/Button';
import { ClinicCodeForm } from './ClinicCodeForm';
import { ClinicPasswordForm } from './ClinicPasswordForm';

/** The code, a password, then the analysis. A minor sees it on Home, after the guardian step. */
export function ClinicSignUpScreen() {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const checkCode = useCheckClinicCode();
  const signUp = useClinicSignUp();
  const session = signUp.data;

  usePreventRemove(checkCode.isSuccess, () => {
    // The single-use code is redeemed once the account exists, so going back signs in instead.
    if (session) return signIn(session);
    if (signUp.isPending) return;
    checkCode.reset();
    signUp.reset();
  });

  const submitCode = (values: { code: string }) => {
    setCode(values.code);
    checkCode.mutate(values);
  };

  const submitPassword = ({ password }: { password: string }) =>
    signUp.mutate(
      { code, password, consentAccepted: true, disclaimerAccepted: true },
      {
        onSuccess(newSession) {
          if (!newSession.analysis) signIn(newSession);
        },
      },
    );

  if (session?.analysis) {
    return (
      <ResultLayout
        analysis={session.analysis}
        actions={<Button label={t('common.continue')} onPress={() => signIn(session)} />}
      />
    );
  }
  if (checkCode.isSuccess) {
    const { phoneSuffix } = checkCode.data;
    return (
      <ClinicPasswordForm phoneSuffix={phoneSuffix} request={signUp} onSubmit={submitPassword} />
    );
  }
  return (
    <ClinicCodeForm
      defaultCode={code}
      submitLabel={t('common.continue')}
      request={checkCode}
      onSubmit={submitCode}
    />
  );
}
