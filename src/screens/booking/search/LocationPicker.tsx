import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { CitySearch } from '@/components/cities/CitySearch';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { DevicePositionState } from './useDevicePosition';

interface LocationPickerProps {
  position: DevicePositionState;
  /** `undefined` chooses the device position. */
  onChoose: (city: string | undefined) => void;
  onClose: () => void;
}

export function LocationPicker({ position, onChoose, onClose }: LocationPickerProps) {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();
  useAndroidBack(onClose);

  const chooseDevicePosition = async () => {
    const status = await position.requestPosition();
    if (status === 'found') onChoose(undefined);
    else setFailure(status);
  };

  return (
    <Screen header={<BackHeader title={t('booking.location.title')} onBack={onClose} />}>
      <ListCard>
        <ListRow
          icon={CrosshairIcon}
          title={t('booking.location.useDevice')}
          description={t(position.isFetching ? 'common.loading' : 'booking.location.privacy')}
          onPress={chooseDevicePosition}
        />
      </ListCard>
      {failure && <Notice tone="warning" message={t(`booking.location.${failure}`)} />}
      {failure === 'denied' && (
        <Button
          variant="secondary"
          isCompact
          label={t('common.openSettings')}
          onPress={() => systemSettings.open()}
        />
      )}
      <CitySearch onSelect={(city) => onChoose(city.name)} />
    </Screen>
  );
}
