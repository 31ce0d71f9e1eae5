import { useNavigation } from '@react-navigation/native';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import { useTranslation } from 'react-i18next';
import { useEndOwnLink } from '@/api/supervision';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { ListCard, ListRow } from '@/components/ui/List';

export function GuardianOptions({ canEndLink, name }: { canEndLink: boolean; name: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.supervision' });
  const navigation = useNavigation();
  const endLink = useEndOwnLink();
  return (
    <ListCard>
      <ListRow
        icon={UserSwitchIcon}
        title={t('change')}
        onPress={() => navigation.navigate('ChangeGuardian')}
      />
      {canEndLink && (
        <ConfirmedAction
          title={t('endTitle')}
          message={t('endMessage', { name })}
          confirmLabel={t('endConfirm')}
          successMessage={t('ended')}
          runAction={() => endLink.mutateAsync()}
        >
          {(openConfirmation) => (
            <ListRow
              icon={LinkBreakIcon}
              isDestructive
              title={t('end')}
              onPress={openConfirmation}
            />
          )}
        </ConfirmedAction>
      )}
    </ListCard>
  );
}
