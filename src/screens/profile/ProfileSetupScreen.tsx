import { useState } from 'react';
import { useAccount } from '@/api/account';
import { useCreateProfile } from '@/api/profile';
import { ADULT_AGE } from '@/domain/age';
import type { RootScreenProps } from '@/navigation/types';
import { ProfileSetupForm } from './ProfileSetupForm';
import { SetupLinks } from './SetupLinks';
import { SignOutSheet } from './SignOutSheet';

/** The root navigator replaces this screen as soon as the account has a profile. */
export function ProfileSetupScreen({ navigation }: RootScreenProps<'ProfileSetup'>) {
  const { data: account } = useAccount();
  const saveProfile = useCreateProfile();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!account) return null;

  return (
    <>
      <ProfileSetupForm
        isAdult={account.age >= ADULT_AGE}
        isSaving={saveProfile.isPending}
        error={saveProfile.error}
        onSubmit={saveProfile.mutate}
        onExit={() => (navigation.canGoBack() ? navigation.goBack() : setIsSigningOut(true))}
        firstStepLinks={<SetupLinks />}
      />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </>
  );
}
