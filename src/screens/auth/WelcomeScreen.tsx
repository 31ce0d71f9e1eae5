import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Screen, useScreenContentStyle } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSessionStore } from '@/store/session';
import { spacing } from '@/theme';
import { WelcomeHero } from './WelcomeHero';

function SessionEndNotice() {
  const { t } = useTranslation();
  const endReason = useSessionStore((state) => state.endReason);
  if (endReason === 'expired') {
    return <Notice tone="warning" message={t('common.errors.invalid_session')} />;
  }
  if (endReason === 'account_deleted') {
    return <Notice tone="success" message={t('auth.welcome.accountDeleted')} />;
  }
  return null;
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const isShortScreen = useIsShortScreen();
  const [isAccepted, setIsAccepted] = useState(false);
  const [isAcceptanceRequested, setIsAcceptanceRequested] = useState(false);
  const isErrorShown = isAcceptanceRequested && !isAccepted;

  const openScreen = (name: 'SignUp' | 'SignIn' | 'ClinicSignUp') => {
    if (isAccepted) navigation.navigate(name);
    else setIsAcceptanceRequested(true);
  };

  return (
    <Screen isScrollable={false}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <WelcomeHero />
        <SessionEndNotice />
        <Column gap="xs">
          <Heading variant={isShortScreen ? 'title' : 'display'} emphasisColor="accent">
            {t('auth.welcome.title')}
          </Heading>
          <Text variant={isShortScreen ? 'small' : 'body'} color="textSecondary">
            {t('auth.welcome.description')}
          </Text>
        </Column>
        <Checkbox
          label={t('auth.welcome.disclaimer')}
          isChecked={isAccepted}
          onChange={setIsAccepted}
          error={isErrorShown ? t('auth.welcome.disclaimerRequired') : undefined}
        />
        <Column gap="sm">
          <Button label={t('auth.welcome.signUp')} onPress={() => openScreen('SignUp')} />
          <Button
            variant="secondary"
            label={t('auth.welcome.signIn')}
            onPress={() => openScreen('SignIn')}
          />
          <Button
            variant="link"
            label={t('auth.welcome.clinicCode')}
            onPress={() => openScreen('ClinicSignUp')}
          />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
