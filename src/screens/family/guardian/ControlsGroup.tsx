import { useNavigation } from '@react-navigation/native';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Minor, useOptimisticControls, useUpdateMinor } from '@/api/family';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/List';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Text } from '@/components/ui/Text';
import { formatLimit, formatMinorName } from '@/formatting/family';
import { LimitSheet } from './LimitSheet';
import { SwitchRow } from './SwitchRow';

export function ControlsGroup({ minor }: { minor: Minor }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.controls' });
  const navigation = useNavigation();
  const updateMinor = useUpdateMinor(minor.id);
  const { needsApproval, areStoreLinksAllowed, dailyLimitMinutes } = useOptimisticControls(minor);
  const [isChoosingLimit, setIsChoosingLimit] = useState(false);
  const name = formatMinorName(minor);

  const saveLimit = (minutes: number | null) => {
    setIsChoosingLimit(false);
    updateMinor.mutate({ dailyLimitMinutes: minutes });
  };

  return (
    <>
      <SettingsGroup title={t('section')}>
        <SwitchRow
          icon={StorefrontIcon}
          title={t('storeLinks')}
          description={t(areStoreLinksAllowed ? 'storeLinksOn' : 'storeLinksOff')}
          value={areStoreLinksAllowed}
          onChange={(value) => updateMinor.mutate({ areStoreLinksAllowed: value })}
        />
        <ListRow
          icon={HourglassMediumIcon}
          title={t('limit')}
          description={formatLimit(dailyLimitMinutes)}
          onPress={() => setIsChoosingLimit(true)}
        />
        <ListRow
          icon={CalendarCheckIcon}
          title={t('booking')}
          description={t(needsApproval ? 'bookingApproval' : 'bookingNotice')}
          onPress={() => navigation.navigate('MinorAppointments', { minorId: minor.id, name })}
        />
      </SettingsGroup>
      <ErrorNotice error={updateMinor.error} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('transparency', { name })}
      </Text>
      <LimitSheet
        isOpen={isChoosingLimit}
        value={dailyLimitMinutes}
        onChange={saveLimit}
        onClose={() => setIsChoosingLimit(false)}
      />
    </>
  );
}
