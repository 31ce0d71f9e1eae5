import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/auth';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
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
