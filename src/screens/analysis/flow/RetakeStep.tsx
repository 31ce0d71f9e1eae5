import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MessageLayout } from './MessageLayout';
import { PhotoTips } from './PhotoTips';
import { RETAKE_HINTS, type RetakeReason } from './retakeHints';

interface RetakeStepProps {
  reason: RetakeReason;
  onRetake: () => void;
  onPickFromGallery: () => void;
}

export function RetakeStep({ reason, onRetake, onPickFromGallery }: RetakeStepProps) {
  const { t } = useTranslation();
  const { subject, tips } = RETAKE_HINTS[reason];
  return (
    <MessageLayout
      subject={subject}
      title={t(`analysis.retakeTitle.${reason}`)}
      message={`${t('analysis.nothingSaved')} ${t(`analysis.errors.${reason}`)}`}
      footer={
        <>
          <Button icon={CameraIcon} label={t('analysis.takeAnother')} onPress={onRetake} />
          <Button
            variant="link"
            label={t('analysis.pickFromGallery')}
            onPress={onPickFromGallery}
          />
        </>
      }
    >
      <PhotoTips tips={tips} />
    </MessageLayout>
  );
}
