import { RootStack } from '@/navigation/RootStack';
import { ChangeGuardianScreen } from './ChangeGuardianScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangePhoneScreen } from './ChangePhoneScreen';
import { ClinicResultScreen } from './ClinicResultScreen';
import { ClinicSignUpScreen } from './ClinicSignUpScreen';
import { GuardianPendingScreen } from './GuardianPendingScreen';
import { RedeemClinicCodeScreen } from './RedeemClinicCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { phone: string };
  ClinicSignUp: undefined;
  ClinicResult: undefined;
  GuardianPending: undefined;
  ChangeGuardian: { isSameGuardian: boolean } | undefined;
  /** `isRepeatedProof` verifies the account's verified phone again. */
  ChangePhone: { isRepeatedProof: boolean } | undefined;
  ChangePassword: undefined;
  RedeemClinicCode: undefined;
};

export const signedOutScreens = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <RootStack.Screen name="ClinicSignUp" component={ClinicSignUpScreen} />
  </>
);

/** For a signed-in minor whose guardian step is incomplete. */
export const guardianScreens = (
  <>
    <RootStack.Screen name="GuardianPending" component={GuardianPendingScreen} />
    <RootStack.Screen name="ChangePhone" component={ChangePhoneScreen} />
  </>
);

/** Precedes Profile setup in an account that a clinic code created. */
export const clinicResultScreens = (
  <RootStack.Screen name="ClinicResult" component={ClinicResultScreen} />
);

/** Opened from Profile. */
export const credentialScreens = (
  <>
    <RootStack.Screen name="ChangeGuardian" component={ChangeGuardianScreen} />
    <RootStack.Screen name="ChangePhone" component={ChangePhoneScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="RedeemClinicCode" component={RedeemClinicCodeScreen} />
  </>
);
