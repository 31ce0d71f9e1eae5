import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { useAccount } from '@/api/account';
import type { Analysis } from '@/api/analysis';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toast';
import { CameraStep } from '../camera/CameraStep';
import { pickGalleryImage } from '../photo/pickGalleryImage';
import { SkinQuestionsStep } from '../questions/SkinQuestionsStep';
import { AnalyzingStep } from './AnalyzingStep';
import { CaptureLayout } from './CaptureLayout';
import { IntroStep } from './IntroStep';
import { NoCameraStep } from './NoCameraStep';
import { OfflineStep } from './OfflineStep';
import { getRetakeReason } from './retakeHints';
import { RetakeStep } from './RetakeStep';
import { ReviewStep } from './ReviewStep';
import { UploadErrorStep } from './UploadErrorStep';
import { usePhotoUpload } from './usePhotoUpload';

interface PhotoCaptureProps {
  /** The analysis that the photo is added to, in place of a new one. */
  refinedAnalysis?: Analysis;
  onAnalyzed: (analysis: Analysis) => void;
}

/** The steps share one route, because the photo is in memory and cannot be a route parameter. */
export function PhotoCapture({ refinedAnalysis, onAnalyzed }: PhotoCaptureProps) {
  const { t } = useTranslation();
  const { haptics, photoFiles } = useAdapters();
  const { data: account } = useAccount();
  const hasConsent = Boolean(account?.analysisConsentAt);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [wasOnline, setWasOnline] = useState(false);
  if (isOnline && !wasOnline) setWasOnline(true);
  const upload = usePhotoUpload(refinedAnalysis?.id, (analysis) => {
    haptics.play('success');
    onAnalyzed(analysis);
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

  // The questions stay open if the connection drops, so that the answers are not lost.
  if (account?.areSkinQuestionsDue && hasConsent && wasOnline && !refinedAnalysis) {
    return <SkinQuestionsStep account={account} />;
  }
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
      photoNumber={(refinedAnalysis?.photoCount ?? 0) + 1}
      isPaused={isPicking}
      onCapture={(image) => upload.replacePhoto({ image, source: 'camera' })}
      onPickFromGallery={pickFromGallery}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
