import { useNavigation } from '@react-navigation/native';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/auth';
import { useSupervision } from '@/api/supervision';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';

/** Explains why an account that was active is pending again. Renders nothing for a new account. */
export function GuardianLeftNotice() {
  const { t } = useTranslation();
  if (useSupervision().data?.events[0]?.kind !== 'guardian_left') return null;
  return <Notice message={t('family.supervision.guardianLeft')} />;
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
