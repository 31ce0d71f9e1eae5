import { useNavigation } from '@react-navigation/native';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';
import { useAppointments } from '@/api/appointments';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatInstant } from '@/formatting/family';

/** The minor's requests that await the guardian. Renders nothing without any. */
export function AwaitingGroup() {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.supervision' });
  const navigation = useNavigation();
  const requests = (useAppointments('upcoming').data ?? []).flatMap(
    ({ id, professionalName, approvalRequest }) =>
      approvalRequest ? [{ id, professionalName, ...approvalRequest }] : [],
  );
  if (requests.length === 0) return null;
  return (
    <SettingsGroup title={t('awaiting')}>
      {requests.map(({ id, professionalName, kind, expiresAt }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={ClockIcon} tone="warning" size={40} />}
          title={professionalName}
          description={t(`awaitingKind.${kind}`, { when: formatInstant(expiresAt) })}
          onPress={() => navigation.navigate('MyAppointments')}
        />
      ))}
    </SettingsGroup>
  );
}
