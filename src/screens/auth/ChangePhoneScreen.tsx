import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useConfirmPhoneChange, useRequestPhoneChange } from '@/api/auth';
import type { Schemas } from '@/api/types';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { ChangePhoneForm } from './ChangePhoneForm';
import { SmsCodeStep } from './SmsCodeStep';

interface ConfirmPhoneStepProps {
  changeRequest: Schemas['PhoneChangeRequest'];
  initialVerification: Schemas['Verification'];
  onBack: () => void;
}

function ConfirmPhoneStep({ changeRequest, initialVerification, onBack }: ConfirmPhoneStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ verificationId }, setVerification] = useState(initialVerification);
  const requestChange = useRequestPhoneChange();
  const confirmChange = useConfirmPhoneChange(verificationId);
  const isConfirmed = confirmChange.isSuccess;

  usePreventRemove(!isConfirmed, onBack);
  useEffect(() => {
    if (!isConfirmed) return;
    showToast(t('auth.changePhone.saved'));
    navigation.goBack();
  }, [isConfirmed, navigation, t]);

  return (
    <SmsCodeStep
      phone={changeRequest.phone}
      confirmation={confirmChange}
      onResend={() => requestChange.mutateAsync(changeRequest).then(setVerification)}
    />
  );
}

/** Changes the account's phone, or verifies the one that a clinic gave. */
export function ChangePhoneScreen({ route }: RootScreenProps<'ChangePhone'>) {
  const account = useAccount().data;
  const [values, setValues] = useState<Schemas['PhoneChangeRequest']>();
  const requestChange = useRequestPhoneChange();

  if (!account) return null;
  if (requestChange.isSuccess) {
    return (
      <ConfirmPhoneStep
        changeRequest={requestChange.variables}
        initialVerification={requestChange.data}
        onBack={requestChange.reset}
      />
    );
  }
  return (
    <ChangePhoneForm
      account={account}
      isRepeatedProof={route.params?.isRepeatedProof}
      defaultValues={values}
      request={requestChange}
      onSubmit={(submittedValues) => {
        setValues(submittedValues);
        requestChange.mutate(submittedValues);
      }}
    />
  );
}
