import { useIsFocused } from '@react-navigation/native';
import type { ImageRef } from 'expo-image-manipulator';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { LampPendantIcon } from 'phosphor-react-native/src/icons/LampPendant';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunDimIcon } from 'phosphor-react-native/src/icons/SunDim';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsForeground } from '@/hooks/useIsForeground';
import { showToast } from '@/store/toast';
import { colors } from '@/theme';
import { CaptureCaption, CaptureLayout } from '../flow/CaptureLayout';
import { PhotoTips } from '../flow/PhotoTips';
import { loadResizedImage } from '../photo/images';
import { FaceOval } from './FaceOval';
import type { FrameReader } from './frameReader';
import { FrontCamera } from './FrontCamera';
import { Shutter } from './Shutter';
import { useLighting } from './useLighting';

const LIGHTING_ICONS = {
  unknown: SunDimIcon,
  good: SunIcon,
  dark: SunDimIcon,
  bright: SunIcon,
  backlit: SunHorizonIcon,
  side: CircleHalfIcon,
  overhead: LampPendantIcon,
};

const VERDICT_STYLES = {
  unknown: { ringColor: colors.outline, tone: 'neutral', darkTone: 'onDark' },
  good: { ringColor: colors.onDarkSuccess, tone: 'success', darkTone: 'onDarkSuccess' },
  poor: { ringColor: colors.onDarkWarning, tone: 'warning', darkTone: 'onDarkWarning' },
} as const;

interface CameraStepProps {
  /** From 2 for a photo that refines an analysis. */
  photoNumber: number;
  /** True while the gallery picker covers the screen. */
  isPaused: boolean;
  onCapture: (image: ImageRef) => void;
  onPickFromGallery: () => void;
  onCameraError: () => void;
}

export function CameraStep({
  photoNumber,
  isPaused,
  onCapture,
  onPickFromGallery,
  onCameraError,
}: CameraStepProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [reader, setReader] = useState<{ readFrame: FrameReader }>();
  const [capturingReader, setCapturingReader] = useState<typeof reader>();
  const [isFillLightOn, setIsFillLightOn] = useState(false);
  const [areTipsOpen, setAreTipsOpen] = useState(false);

  // Android never settles a capture whose camera was released, so the state is tied to `reader`.
  const isCapturing = reader !== undefined && capturingReader === reader;
  const lighting = useLighting(isCapturing ? undefined : reader?.readFrame);
  const isLightPoor = lighting !== 'unknown' && lighting !== 'good';
  const { ringColor, tone, darkTone } = VERDICT_STYLES[isLightPoor ? 'poor' : lighting];
  const buttonVariant = isFillLightOn ? 'card' : 'onDark';

  const capturePhoto = () => {
    haptics.play('medium');
    setCapturingReader(reader);
    reader?.readFrame(loadResizedImage).then(onCapture, () => {
      setCapturingReader(undefined);
      showToast(t('analysis.camera.captureFailed'));
    });
  };

  const lightingLabel = t(`analysis.camera.lighting.${lighting}`);
  const isRefining = photoNumber > 1;
  const caption = isLightPoor ? lighting : isRefining ? 'refining' : 'framing';
  const instruction = t(`analysis.camera.captions.${caption}.title`);
  useAnnouncement(`${lightingLabel}. ${instruction}`);

  return (
    <CaptureLayout
      isLight={isFillLightOn}
      title={isRefining ? t('analysis.refinement.photoNumber', { number: photoNumber }) : undefined}
      action={
        <IconButton
          icon={QuestionIcon}
          variant={buttonVariant}
          accessibilityLabel={t('analysis.camera.tips')}
          onPress={() => setAreTipsOpen(true)}
        />
      }
    >
      <FaceOval ringColor={ringColor} surroundColor={isFillLightOn ? colors.card : colors.dark}>
        {isFocused && isForeground && !isPaused && (
          <FrontCamera onReaderChange={setReader} onError={onCameraError} />
        )}
      </FaceOval>
      <Row style={styles.lighting}>
        <Badge
          icon={LIGHTING_ICONS[lighting]}
          tone={isFillLightOn ? tone : darkTone}
          label={lightingLabel}
        />
      </Row>
      <CaptureCaption
        isLight={isFillLightOn}
        title={instruction}
        description={t(`analysis.camera.captions.${caption}.description`)}
      />
      <Row style={styles.controls}>
        <IconButton
          icon={ImagesIcon}
          variant={buttonVariant}
          accessibilityLabel={t('analysis.pickFromGallery')}
          isDisabled={isCapturing}
          onPress={onPickFromGallery}
        />
        <Shutter
          color={isFillLightOn ? colors.text : colors.onDark}
          isBusy={isCapturing || isPaused}
          isDisabled={!reader}
          onPress={capturePhoto}
        />
        <IconButton
          icon={LightbulbIcon}
          variant={buttonVariant}
          accessibilityLabel={t(
            `analysis.camera.${isFillLightOn ? 'fillLightOff' : 'fillLightOn'}`,
          )}
          onPress={() => setIsFillLightOn(!isFillLightOn)}
        />
      </Row>
      <Sheet
        isOpen={areTipsOpen}
        title={t('analysis.camera.tips')}
        onClose={() => setAreTipsOpen(false)}
      >
        <PhotoTips tips={['faceWindow', 'eyeLevel', 'fillOval', 'uncoverFace', 'cleanLens']} />
      </Sheet>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  lighting: { justifyContent: 'center' },
  controls: { justifyContent: 'space-evenly' },
});
