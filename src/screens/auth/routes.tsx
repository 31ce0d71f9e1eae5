import { RootStack } from '@/navigation/RootStack';

export type AuthRoutes = {
  Welcome: undefined;
  GuardianPending: undefined;
  ChangePassword: undefined;
  RedeemClinicCode: undefined;
};

export const signedOutScreens = (
  <>
    <RootStack.Screen name="Welcome">{() => null}</RootStack.Screen>
  </>
);

/** For a signed-in minor whose guardian step is incomplete. */
export const guardianScreens = (
  <>
    <RootStack.Screen name="GuardianPending">{() => null}</RootStack.Screen>
  </>
);

/** Opened from Profile. */
export const credentialScreens = (
  <>
    <RootStack.Screen name="ChangePassword">{() => null}</RootStack.Screen>
    <RootStack.Screen name="RedeemClinicCode">{() => null}</RootStack.Screen>
  </>
);
