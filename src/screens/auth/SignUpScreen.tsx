import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '@/api/auth';
import type { Schemas } from '@/api/types';
import { toIsoBirthDate } from '@/components/account/birthDateText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ADULT_AGE, getAge, MINIMUM_AGE } from '@/domain/age';
import { GuardianForm } from './GuardianForm';
import { EMPTY_SIGN_UP, SignUpForm, type SignUpValues } from './SignUpForm';
import { VerifyPhoneStep } from './VerifyPhoneStep';

function UnderageStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      footer={<Button label={t('auth.signUp.backToStart')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        subject="seedling"
        title={t('auth.signUp.underageTitle')}
        message={t('auth.signUp.underageMessage', { age: MINIMUM_AGE })}
      />
    </Screen>
  );
}

function getSignUpAge(values: SignUpValues): number {
  return getAge(toIsoBirthDate(values.birthDate));
}

/** The steps share one screen, so that the password stays out of the navigation state. */
export function SignUpScreen() {
  const [step, setStep] = useState<'account' | 'underage' | 'guardian'>('account');
  const [values, setValues] = useState(EMPTY_SIGN_UP);
  const [guardian, setGuardian] = useState<Schemas['GuardianRequest']>();
  const signUp = useSignUp();

  usePreventRemove(signUp.isSuccess || step === 'guardian', () => {
    if (!signUp.isSuccess) setStep('account');
    signUp.reset();
  });

  const requestCode = (account: SignUpValues, guardianRequest?: Schemas['GuardianRequest']) =>
    signUp.mutate({
      phone: account.phone,
      password: account.password,
      birthDate: toIsoBirthDate(account.birthDate),
      consentAccepted: true,
      disclaimerAccepted: true,
      guardian: guardianRequest,
    });

  const submitAccount = (account: SignUpValues) => {
    const age = getSignUpAge(account);
    setValues(account);
    signUp.reset();
    if (age < MINIMUM_AGE) setStep('underage');
    else if (age < ADULT_AGE) setStep('guardian');
    else requestCode(account);
  };

  const submitGuardian = (guardianRequest: Schemas['GuardianRequest']) => {
    setGuardian(guardianRequest);
    requestCode(values, guardianRequest);
  };

  if (signUp.isSuccess) {
    return <VerifyPhoneStep signUpRequest={signUp.variables} initialVerification={signUp.data} />;
  }
  if (step === 'underage') return <UnderageStep />;
  if (step === 'guardian') {
    return (
      <GuardianForm
        minor={{ age: getSignUpAge(values), phone: values.phone }}
        defaultValues={guardian}
        request={signUp}
        onSubmit={submitGuardian}
      />
    );
  }
  return <SignUpForm defaultValues={values} request={signUp} onSubmit={submitAccount} />;
}
