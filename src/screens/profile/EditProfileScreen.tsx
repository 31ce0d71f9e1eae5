import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useUpdateProfile } from '@/api/profile';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { EditProfileForm } from './EditProfileForm';

export function EditProfileScreen({ navigation, route }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const profile = useAccount().data?.profile;
  const updateProfile = useUpdateProfile();
  if (!profile) return null;

  const handleSaved = () => {
    showToast(t('profile.saved'));
    navigation.goBack();
  };

  return (
    <EditProfileForm
      questionKey={route.params.questionKey}
      savedAnswers={profile}
      isSaving={updateProfile.isPending}
      error={updateProfile.error}
      onSubmit={(changes) => updateProfile.mutate(changes, { onSuccess: handleSaved })}
    />
  );
}
