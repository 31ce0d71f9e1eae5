import { useNavigation } from '@react-navigation/native';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { type Minor, useRemoveLink } from '@/api/family';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatMinorName } from '@/formatting/family';

export function LinkGroup({ minor }: { minor: Minor }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.link' });
  const navigation = useNavigation();
  const removeLink = useRemoveLink(minor.id);
  const { id: minorId, nickname } = minor;
  return (
    <SettingsGroup title={t('section')}>
      <ListRow
        icon={PencilSimpleIcon}
        title={t('rename')}
        description={nickname ?? t('unnamed')}
        onPress={() => navigation.navigate('Nickname', { minorId, nickname: nickname ?? '' })}
      />
      <ConfirmedAction
        title={t('removeTitle')}
        message={t('removeMessage', { name: formatMinorName(minor) })}
        confirmLabel={t('remove')}
        successMessage={t('removed')}
        runAction={() => removeLink.mutateAsync()}
      >
        {(openConfirmation) => (
          <ListRow
            icon={LinkBreakIcon}
            isDestructive
            title={t('remove')}
            onPress={openConfirmation}
          />
        )}
      </ConfirmedAction>
    </SettingsGroup>
  );
}
