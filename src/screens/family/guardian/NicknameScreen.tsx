import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateMinor } from '@/api/family';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/domain/textLimits';
import type { RootScreenProps } from '@/navigation/types';

export function NicknameScreen({ navigation, route }: RootScreenProps<'Nickname'>) {
  const { t } = useTranslation();
  const updateMinor = useUpdateMinor(route.params.minorId);
  const [nickname, setNickname] = useState(route.params.nickname);
  const saveNickname = () =>
    updateMinor.mutate({ nickname }, { onSuccess: () => navigation.goBack() });

  return (
    <FormScreen
      subject="family"
      title={t('family.link.renameTitle')}
      description={t('family.link.renameDescription')}
      submitLabel={t('common.save')}
      request={updateMinor}
      onSubmit={saveNickname}
    >
      <TextField
        label={t('family.link.nameLabel')}
        value={nickname}
        onChangeText={setNickname}
        maxLength={TEXT_LIMITS.nickname.maxLength}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={saveNickname}
      />
    </FormScreen>
  );
}
