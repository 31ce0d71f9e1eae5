import { useNavigation } from '@react-navigation/native';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { type Minor, useRemoveLink } from '@/api/family';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatMinorName } from '@/formatting/family';
import type { RootScreenProps } from '@/navigation/types';

export function LinkGroup({ minor }: { minor: Minor }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.link' });
  const navigation = useNavigation<RootScreenProps<'Minor'>['navigation']>();
  const removeLink = useRemoveLink(minor.id);
  const { id: minorId, nickname } = minor;
  return (
    <SettingsGroup title={t('section')}>
      <ListRow
        icon={PencilSimpleIcon}
        title={t('rename')}
        description={nickname ?? undefined}
        onPress={() => navigation.navigate('Nickname', { minorId, nickname: nickname ?? '' })}
      />
      <ConfirmedAction
        title={t('removeTitle')}
        message={t('removeMessage', { name: formatMinorName(minor) })}
        confirmLabel={t('remove')}
        successMessage={t('removed')}
        runAction={() => removeLink.mutateAsync().then(() => navigation.popTo('Family'))}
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
