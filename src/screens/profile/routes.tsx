import { RootStack } from '@/navigation/RootStack';

export type ProfileRoutes = {
  ProfileSetup: undefined;
  Profile: undefined;
  DataRights: undefined;
  Legal: { document: 'privacy' | 'terms' };
};

export const profileSetupScreens = (
  <>
    <RootStack.Screen name="ProfileSetup">{() => null}</RootStack.Screen>
  </>
);

export const profileScreens = (
  <>
    <RootStack.Screen name="Profile">{() => null}</RootStack.Screen>
  </>
);

/** Export and deletion, which a minor awaiting a guardian can also open. */
export const dataRightsScreens = (
  <>
    <RootStack.Screen name="DataRights">{() => null}</RootStack.Screen>
  </>
);

/** Available with or without a session. */
export const legalScreens = (
  <>
    <RootStack.Screen name="Legal">{() => null}</RootStack.Screen>
  </>
);
