import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { MessageLayout } from './MessageLayout';

interface NoCameraStepProps {
  cause: 'denied' | 'failed';
  /** Omitted when the system will not show the permission prompt again. */
  onRetry?: () => void;
  onPickFromGallery: () => void;
}

export function NoCameraStep({ cause, onRetry, onPickFromGallery }: NoCameraStepProps) {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const isDenied = cause === 'denied';
  return (
    <MessageLayout
      subject="noCamera"
      title={t(`analysis.noCamera.${cause}Title`)}
      message={t(`analysis.noCamera.${cause}Message`)}
      footer={
        <Button
          icon={ImagesIcon}
          label={t('analysis.pickFromGallery')}
          onPress={onPickFromGallery}
        />
      }
    >
      <ListCard>
        {isDenied && (
          <ListRow
            icon={GearSixIcon}
            title={t('common.openSettings')}
            onPress={() => systemSettings.open()}
          />
        )}
        {onRetry && (
          <ListRow
            icon={CameraIcon}
            title={t(isDenied ? 'analysis.noCamera.allow' : 'common.retry')}
            onPress={onRetry}
          />
        )}
      </ListCard>
    </MessageLayout>
  );
}
