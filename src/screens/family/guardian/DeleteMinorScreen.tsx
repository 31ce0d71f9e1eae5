import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { useDeleteMinorAccount } from '@/api/family';
import { DeletionForm } from '@/components/account/DeletionForm';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';

export function DeleteMinorScreen({ navigation, route }: RootScreenProps<'DeleteMinor'>) {
  const { t } = useTranslation();
  const { minorId, name } = route.params;
  const deleteAccount = useDeleteMinorAccount(minorId);
  const handleDeleted = () => {
    showToast(t('family.deletion.done'));
    navigation.popTo('Family');
  };

  return (
    <DeletionForm
      title={t('family.deletion.title')}
      description={t('family.deletion.description', { name })}
      consequences={[
        { icon: TrashIcon, text: t('family.deletion.records') },
        { icon: CalendarXIcon, text: t('family.deletion.appointments') },
        { icon: ChatCircleDotsIcon, text: t('family.deletion.notice', { name }) },
      ]}
      request={deleteAccount}
      onSubmit={() => deleteAccount.mutate(undefined, { onSuccess: handleDeleted })}
    />
  );
}
