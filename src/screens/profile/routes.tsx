import { RootStack } from '@/navigation/RootStack';
import { DataRightsScreen } from './DataRightsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { LegalScreen } from './LegalScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import type { QuestionKey } from './questions/Question';

export type ProfileRoutes = {
  ProfileSetup: undefined;
  Profile: undefined;
  EditProfile: { questionKey: QuestionKey };
  Privacy: undefined;
  DataRights: undefined;
  DeleteAccount: undefined;
  Legal: { document: 'privacy' | 'terms' | 'credits' };
};

export const profileSetupScreens = (
  <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);

export const profileScreens = (
  <>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);

/** Export and deletion, which a minor awaiting a guardian can also open. */
export const dataRightsScreens = (
  <>
    <RootStack.Screen name="DataRights" component={DataRightsScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

/** Available with or without a session. */
export const legalScreens = <RootStack.Screen name="Legal" component={LegalScreen} />;
