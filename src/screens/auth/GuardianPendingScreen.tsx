import { useState } from 'react';
import { useAccount } from '@/api/account';
import { useSetGuardian } from '@/api/guardian';
import type { Schemas } from '@/api/types';
import { BackHeader } from '@/components/ui/Headers';
import { formatPhone } from '@/formatting/phone';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { GuardianCodeStep } from './GuardianCodeStep';
import { GuardianForm } from './GuardianForm';
import { PendingAccountActions } from './PendingAccountActions';

function toGuardianRequest({ name, phone }: Schemas['Guardian']): Schemas['GuardianRequest'] {
  return { name, phone: formatPhone(phone), acknowledged: true };
}

/** The only screen of a minor's account until the guardian step is complete. */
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
      request={setGuardian}
      onSubmit={(values) => setGuardian.mutate(values, { onSuccess: closeForm })}
    >
      {!isCorrecting && <PendingAccountActions />}
    </GuardianForm>
  );
}
