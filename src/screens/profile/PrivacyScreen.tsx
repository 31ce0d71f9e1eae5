import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { useIsMinor } from '@/api/supervision';
import { Button } from '@/components/ui/Button';
import { BackHeader, PageTitle } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import type { RootScreenProps } from '@/navigation/types';
import { AnalysisConsentCard } from './AnalysisConsentCard';

const ADULT_ITEMS = [{ key: 'appointments', icon: CalendarCheckIcon }] as const;

const MINOR_ITEMS = [
  { key: 'minorAppointments', icon: CalendarCheckIcon },
  { key: 'supervision', icon: UsersIcon },
] as const;

const getInventory = (isMinor: boolean) =>
  [
    {
      storage: 'never',
      tone: 'success',
      items: [
        { key: 'photo', icon: CameraIcon },
        { key: 'location', icon: MapPinIcon },
      ],
    },
    {
      storage: 'account',
      tone: 'accent',
      items: [
        { key: 'account', icon: UserIcon },
        { key: 'analyses', icon: ChartLineUpIcon },
        { key: 'routine', icon: ListChecksIcon },
        ...(isMinor ? MINOR_ITEMS : ADULT_ITEMS),
      ],
    },
    { storage: 'device', tone: 'neutral', items: [{ key: 'device', icon: DeviceMobileIcon }] },
  ] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const isMinor = useIsMinor();
  return (
    <Screen header={<BackHeader />}>
      <PageTitle
        title={t('profile.privacy.title')}
        description={t('profile.privacy.description')}
        subject="privacy"
      />
      <AnalysisConsentCard />
      {getInventory(isMinor).map(({ storage, tone, items }) => (
        <SettingsGroup key={storage} title={t(`profile.privacy.storage.${storage}`)}>
          {items.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} tone={tone} size={40} />}
              title={t(`profile.privacy.inventory.${key}.title`)}
              description={t(`profile.privacy.inventory.${key}.description`)}
            />
          ))}
        </SettingsGroup>
      ))}
      <Button
        variant="link"
        label={t('profile.privacy.readNotice')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </Screen>
  );
}
