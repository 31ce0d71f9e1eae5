import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useDeleteAccount } from '@/api/dataRights';
import { useControls } from '@/api/supervision';
import { DeletionForm } from '@/components/account/DeletionForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'profile.deletion' });
  const account = useAccount().data;
  const { isLinked } = useControls();
  const deleteAccount = useDeleteAccount();
  const consequences = [
    { key: 'records', icon: TrashIcon, applies: true },
    { key: 'appointments', icon: CalendarXIcon, applies: true },
    { key: 'reviews', icon: StarIcon, applies: true },
    { key: 'professional', icon: StethoscopeIcon, applies: account?.role === 'professional' },
    { key: 'guardian', icon: UsersThreeIcon, applies: account?.hasFamily },
    { key: 'minor', icon: UsersThreeIcon, applies: isLinked },
  ] as const;

  return (
    <DeletionForm
      title={t('title')}
      description={t('description')}
      consequences={consequences
        .filter(({ applies }) => applies)
        .map(({ key, icon }) => ({ icon, text: t(`consequences.${key}`) }))}
      request={deleteAccount}
      onSubmit={() => deleteAccount.mutate()}
    />
  );
}
