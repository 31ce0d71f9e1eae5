import { useState } from 'react';
import { useAccount } from '@/api/account';
import { useSetGuardian } from '@/api/guardian';
import { BackHeader } from '@/components/ui/Headers';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { GuardianCodeStep } from './GuardianCodeStep';
import { GuardianForm, toGuardianRequest } from './GuardianForm';
import {
  ClinicPhoneNotice,
  GuardianLeftNotice,
  PendingAccountActions,
} from './PendingAccountActions';

/** The first screen of a minor's account until the guardian step is complete. */
export function GuardianPendingScreen() {
  const account = useAccount().data;
  const setGuardian = useSetGuardian();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const closeForm = () => {
    setIsCorrecting(false);
    setGuardian.reset();
  };
  useAndroidBack(isCorrecting ? closeForm : undefined);

  if (!account) return null;
  const guardian = account.guardian ? toGuardianRequest(account.guardian) : undefined;
  // A failed SMS still saves the guardian. The form stays mounted to show its error.
  if (guardian && !isCorrecting && setGuardian.isIdle) {
    return <GuardianCodeStep guardian={guardian} onCorrect={() => setIsCorrecting(true)} />;
  }
  return (
    <GuardianForm
      minor={account}
      defaultValues={guardian}
      header={isCorrecting ? <BackHeader onBack={closeForm} /> : null}
      notice={
        <>
          {!guardian && <GuardianLeftNotice />}
          <ClinicPhoneNotice account={account} />
        </>
      }
      request={setGuardian}
      onSubmit={(values) => setGuardian.mutate(values, { onSuccess: closeForm })}
    >
      {!isCorrecting && <PendingAccountActions />}
    </GuardianForm>
  );
}
