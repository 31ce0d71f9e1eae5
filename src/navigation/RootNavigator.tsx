import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Account, useAccount } from '@/api/account';
import { useIsMinor } from '@/api/supervision';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SheetHost } from '@/components/ui/SheetHost';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { ADULT_AGE } from '@/domain/age';
import { analysisScreens } from '@/screens/analysis/routes';
import {
  clinicResultScreens,
  credentialScreens,
  guardianScreens,
  signedOutScreens,
} from '@/screens/auth/routes';
import { bookingScreens } from '@/screens/booking/routes';
import { TimeLimitGate } from '@/screens/family/minor/TimeLimitGate';
import { familyScreens, supervisionScreens } from '@/screens/family/routes';
import { productsScreens } from '@/screens/products/routes';
import {
  dataRightsScreens,
  legalScreens,
  profileScreens,
  profileSetupScreens,
} from '@/screens/profile/routes';
import { progressScreens } from '@/screens/progress/routes';
import { routineScreens } from '@/screens/routine/routes';
import { useSessionStore } from '@/store/session';
import { colors } from '@/theme';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './types';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};

/** The screens available in the account's state. The first one is the initial route. */
function getAccountScreens(account: Account): ReactNode {
  if (account.status === 'pending_guardian') {
    return (
      <RootStack.Group navigationKey="pending_guardian">
        {guardianScreens}
        {dataRightsScreens}
      </RootStack.Group>
    );
  }
  const commonScreens = (
    <>
      {account.age < ADULT_AGE ? supervisionScreens : familyScreens}
      {profileScreens}
      {credentialScreens}
      {dataRightsScreens}
    </>
  );
  if (!account.profile) {
    const isProfessional = account.role === 'professional';
    const isProfileOptional = isProfessional || account.hasFamily;
    // The key closes these screens once the profile exists, so that the tabs open.
    return (
      <RootStack.Group navigationKey="no_profile">
        {!isProfileOptional && account.skin.skinTypeSource === 'clinic' && clinicResultScreens}
        {!isProfileOptional && profileSetupScreens}
        {isProfessional && bookingScreens}
        {commonScreens}
        {isProfileOptional && profileSetupScreens}
      </RootStack.Group>
    );
  }
  return (
    <>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {analysisScreens}
      {routineScreens}
      {productsScreens}
      {bookingScreens}
      {progressScreens}
      {commonScreens}
    </>
  );
}

function renderTimeLimitGate(props: { route: { name: keyof RootRoutes }; children: ReactNode }) {
  return <TimeLimitGate routeName={props.route.name}>{props.children}</TimeLimitGate>;
}

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const query = useAccount();
  const isMinor = useIsMinor();

  if (isSignedIn && !query.data) {
    return (
      <Screen>
        {query.error ? (
          <ErrorState error={query.error} onRetry={() => query.refetch()} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={56} width="55%" />
            <SkeletonBlock height={210} />
            <SkeletonBlock height={260} />
          </Skeleton>
        )}
      </Screen>
    );
  }

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <RootStack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={isMinor ? renderTimeLimitGate : undefined}
        >
          {query.data ? getAccountScreens(query.data) : signedOutScreens}
          <RootStack.Group navigationKey={query.data?.status}>{legalScreens}</RootStack.Group>
        </RootStack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
