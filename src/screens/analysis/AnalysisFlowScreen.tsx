import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { useAccount } from '@/api/account';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { CameraStep } from './camera/CameraStep';
import { useIsForeground } from './camera/useIsForeground';
import { AnalyzingStep } from './flow/AnalyzingStep';
import { CaptureLayout } from './flow/CaptureLayout';
import { IntroStep } from './flow/IntroStep';
import { NoCameraStep } from './flow/NoCameraStep';
import { OfflineStep } from './flow/OfflineStep';
import { getRetakeReason } from './flow/retakeHints';
import { RetakeStep } from './flow/RetakeStep';
import { ReviewStep } from './flow/ReviewStep';
import { UploadErrorStep } from './flow/UploadErrorStep';
import { usePhotoUpload } from './flow/usePhotoUpload';
import { pickGalleryImage } from './photo/pickGalleryImage';

/** The steps share one route, because the photo is in memory and cannot be a route parameter. */
export function AnalysisFlowScreen({ navigation }: RootScreenProps<'AnalysisFlow'>) {
  const { t } = useTranslation();
  const { haptics, photoFiles } = useAdapters();
  const hasConsent = Boolean(useAccount().data?.analysisConsentAt);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const upload = usePhotoUpload((analysis) => {
    haptics.play('success');
    navigation.replace('AnalysisResult', { analysisId: analysis.id });
  });

  // The user may return from the system settings with another permission.
  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  const retakePhoto = () => upload.replacePhoto(undefined);
  const openPreviousStep = upload.isSending ? upload.cancelUpload : retakePhoto;
  useAndroidBack(upload.photo || upload.error ? openPreviousStep : undefined);

  const pickFromGallery = async () => {
    if (isPicking) return;
    setIsPicking(true);
    try {
      const image = await pickGalleryImage(photoFiles);
      if (image) upload.replacePhoto({ image, source: 'gallery' });
    } catch {
      showToast(t('analysis.photoFailed'));
    }
    setIsPicking(false);
  };

  const retakeReason = getRetakeReason(upload.error);
  if (retakeReason) {
    return (
      <RetakeStep
        reason={retakeReason}
        onRetake={retakePhoto}
        onPickFromGallery={pickFromGallery}
      />
    );
  }
  if (upload.error) {
    return (
      <UploadErrorStep error={upload.error} onRetry={upload.sendPhoto} onRetake={retakePhoto} />
    );
  }
  if (upload.isSending) return <AnalyzingStep onCancel={upload.cancelUpload} />;
  if (upload.photo)
    return <ReviewStep photo={upload.photo} onSend={upload.sendPhoto} onRetake={retakePhoto} />;

  if (!isOnline) return <OfflineStep />;
  if (!permission) return <CaptureLayout />;
  if (!hasConsent || permission.status === 'undetermined') {
    return <IntroStep hasConsent={hasConsent} onContinue={requestPermission} />;
  }
  if (!permission.granted) {
    const onRetry = permission.canAskAgain ? requestPermission : undefined;
    return <NoCameraStep cause="denied" onRetry={onRetry} onPickFromGallery={pickFromGallery} />;
  }
  if (hasCameraFailed) {
    const onRetry = () => setHasCameraFailed(false);
    return <NoCameraStep cause="failed" onRetry={onRetry} onPickFromGallery={pickFromGallery} />;
  }
  return (
    <CameraStep
      isPaused={isPicking}
      onCapture={(image) => upload.replacePhoto({ image, source: 'camera' })}
      onPickFromGallery={pickFromGallery}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
