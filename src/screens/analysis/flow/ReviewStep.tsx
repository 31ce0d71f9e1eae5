import { Image } from 'expo-image';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { radii } from '@/theme';
import { CaptureCaption, CaptureLayout } from './CaptureLayout';
import type { Photo } from './usePhotoUpload';

interface ReviewStepProps {
  photo: Photo;
  onSend: () => void;
  onRetake: () => void;
}

export function ReviewStep({ photo, onSend, onRetake }: ReviewStepProps) {
  const { t } = useTranslation();
  const isSelfie = photo.source === 'camera';
  return (
    <CaptureLayout>
      <Image
        source={photo.image}
        cachePolicy="none"
        contentFit={isSelfie ? 'cover' : 'contain'}
        accessible
        accessibilityLabel={t('analysis.review.photo')}
        style={[styles.photo, isSelfie && styles.selfie]}
      />
      <CaptureCaption
        title={t('analysis.review.title')}
        description={t('analysis.review.description')}
      />
      <Row gap="sm" isWrapping>
        <Button
          variant="translucent"
          icon={ArrowCounterClockwiseIcon}
          label={t('analysis.review.retake')}
          onPress={onRetake}
          style={styles.button}
        />
        <Button
          variant="light"
          icon={SparkleIcon}
          label={t('analysis.review.send')}
          onPress={onSend}
          style={styles.button}
        />
      </Row>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  // Mirrored like the live preview. The uploaded photo is not.
  selfie: { borderRadius: radii.card, transform: [{ scaleX: -1 }] },
  button: { flexGrow: 1 },
});
