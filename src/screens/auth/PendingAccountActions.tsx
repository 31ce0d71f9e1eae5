import { useNavigation } from '@react-navigation/native';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/api/account';
import { signOut } from '@/api/auth';
import { useSupervision } from '@/api/supervision';
import { keepPhoneOnOneLine } from '@/components/account/keepPhoneOnOneLine';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';

/** Explains why an account that was active is pending again. Renders nothing for a new account. */
export function GuardianLeftNotice() {
  const { t } = useTranslation();
  if (useSupervision().data?.events[0]?.kind !== 'guardian_left') return null;
  return <Notice message={t('family.supervision.guardianLeft')} />;
}

/** A clinic often has only the guardian's phone, and the two phones must differ. */
export function ClinicPhoneNotice({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (account.phoneStatus === 'verified') return null;
  return (
    <Notice
      message={t('auth.guardian.clinicPhone', { phone: keepPhoneOnOneLine(account.phone) })}
      onPress={() => navigation.navigate('ChangePhone')}
    />
  );
}

/** The other actions available in the status `pending_guardian`. */
export function PendingAccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={ShieldCheckIcon}
        title={t('auth.guardian.dataRights')}
        onPress={() => navigation.navigate('DataRights')}
      />
      <ListRow icon={SignOutIcon} title={t('auth.guardian.signOut')} onPress={signOut} />
    </ListCard>
  );
}
