import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useConfirmGuardianChange, useRequestGuardianChange } from '@/api/guardian';
import type { Schemas } from '@/api/types';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { GuardianCodesForm } from './GuardianCodesForm';
import { GuardianForm, toGuardianRequest } from './GuardianForm';

/** Replaces a minor's guardian with both phones' codes, or sends the same guardian a new code. */
export function ChangeGuardianScreen({ navigation, route }: RootScreenProps<'ChangeGuardian'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'auth.changeGuardian' });
  const account = useAccount().data;
  const requestChange = useRequestGuardianChange();
  const confirmChange = useConfirmGuardianChange();
  const [values, setValues] = useState<Schemas['GuardianRequest']>();
  // Kept apart from the write, whose result a resend clears.
  const [change, setChange] = useState<Schemas['GuardianChange']>();
  const isConfirmed = confirmChange.isSuccess;
  const kind = route.params?.isSameGuardian ? 'same' : 'other';

  usePreventRemove(change !== undefined && !isConfirmed, () => {
    setChange(undefined);
    requestChange.reset();
    confirmChange.reset();
  });
  useEffect(() => {
    if (!isConfirmed) return;
    showToast(t('saved'));
    navigation.goBack();
  }, [isConfirmed, navigation, t]);

  if (!account?.guardian) return null;
  if (values && change) {
    const resendCodes = () => {
      confirmChange.reset();
      return requestChange.mutateAsync(values.phone);
    };
    return (
      <GuardianCodesForm
        newGuardianName={values.name}
        currentGuardianName={change.needsCurrentGuardianCode ? account.guardian.name : undefined}
        request={confirmChange}
        onSubmit={(codes) => confirmChange.mutate({ name: values.name, ...codes })}
        onResend={resendCodes}
      />
    );
  }
  return (
    <GuardianForm
      minor={account}
      texts={{ title: t(`${kind}.title`), description: t(`${kind}.description`) }}
      defaultValues={values ?? (kind === 'same' ? toGuardianRequest(account.guardian) : undefined)}
      request={requestChange}
      onSubmit={(guardian) => {
        setValues(guardian);
        requestChange.mutate(guardian.phone, { onSuccess: setChange });
      }}
    />
  );
}
