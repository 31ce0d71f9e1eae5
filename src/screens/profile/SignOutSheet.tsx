import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/api/auth';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.confirm')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
