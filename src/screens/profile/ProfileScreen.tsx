import Constants from 'expo-constants';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { PhoneStatusNotice } from '@/components/account/PhoneStatusNotice';
import { ProfileSetupCard } from '@/components/account/ProfileSetupCard';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Text } from '@/components/ui/Text';
import { ADULT_AGE } from '@/domain/age';
import type { RootScreenProps } from '@/navigation/types';
import { AccountCard } from './AccountCard';
import { GuardianGroup } from './GuardianGroup';
import { LanguageSwitch } from './LanguageSwitch';
import { PersonalAnswers, SkinAnswers } from './ProfileAnswerGroups';
import { SignOutSheet } from './SignOutSheet';

const LINK_ICONS = {
  MyAppointments: CalendarCheckIcon,
  Reminders: BellIcon,
  RedeemClinicCode: TicketIcon,
  ChangePassword: KeyIcon,
  Privacy: ShieldCheckIcon,
  DataRights: ExportIcon,
  Family: UsersThreeIcon,
};

const LEGAL_LINKS = [
  { document: 'privacy', icon: LockKeyIcon },
  { document: 'terms', icon: FileTextIcon },
  { document: 'credits', icon: HeartIcon },
] as const;

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { data: account, refetch } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!account) return null;
  const isAdult = account.age >= ADULT_AGE;

  const renderLink = (routeName: keyof typeof LINK_ICONS) => (
    <ListRow
      icon={LINK_ICONS[routeName]}
      title={t(`profile.links.${routeName}`)}
      onPress={() => navigation.navigate(routeName, undefined, { pop: true })}
    />
  );

  return (
    <Screen header={<BackHeader title={t('profile.title')} />} onRefresh={refetch}>
      <OfflineBanner />
      <AccountCard account={account} />
      <PhoneStatusNotice />
      <ProfileSetupCard />
      {account.role === 'professional' && (
        <ListCard>
          <ListRow
            icon={StethoscopeIcon}
            title={t('profile.links.ProfessionalArea')}
            description={t('profile.professionalAreaHint')}
            onPress={() => navigation.navigate('ProfessionalArea', undefined, { pop: true })}
          />
        </ListCard>
      )}
      {account.profile && (
        <>
          <SkinAnswers profile={account.profile} skin={account.skin} isAdult={isAdult} />
          <PersonalAnswers profile={account.profile} />
          <SettingsGroup title={t('profile.sections.care')}>
            {renderLink('MyAppointments')}
            {renderLink('Reminders')}
            {renderLink('RedeemClinicCode')}
          </SettingsGroup>
        </>
      )}
      {account.guardian && <GuardianGroup guardian={account.guardian} />}
      <SettingsGroup title={t('profile.sections.account')}>
        <LanguageSwitch />
        {isAdult && renderLink('Family')}
        <ListRow
          icon={DeviceMobileIcon}
          title={t('auth.changePhone.link')}
          onPress={() => navigation.navigate('ChangePhone')}
        />
        {renderLink('ChangePassword')}
        {renderLink('Privacy')}
        {renderLink('DataRights')}
      </SettingsGroup>
      <SettingsGroup title={t('profile.sections.about')}>
        {LEGAL_LINKS.map(({ document, icon }) => (
          <ListRow
            key={document}
            icon={icon}
            title={t(`profile.legal.${document}.name`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </SettingsGroup>
      <Button
        variant="secondary"
        icon={SignOutIcon}
        label={t('profile.signOut.action')}
        onPress={() => setIsSigningOut(true)}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
