import { RootStack } from '@/navigation/RootStack';
import { ChangePasswordScreen } from './ChangePasswordScreen';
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
  GuardianPending: undefined;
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
  <RootStack.Screen name="GuardianPending" component={GuardianPendingScreen} />
);

/** Opened from Profile. */
export const credentialScreens = (
  <>
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="RedeemClinicCode" component={RedeemClinicCodeScreen} />
  </>
);
