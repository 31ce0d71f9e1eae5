import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FaceMap } from '@/components/analysis/FaceMap';
import { ToneSwatch } from '@/components/analysis/ToneSwatch';
import type { SkinTraits } from '@/components/analysis/useSkinTraits';
import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { PageTitle } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { formatTone } from '@/formatting/numbers';
import { capitalize } from '@/formatting/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

interface TraitReviewProps {
  traits: SkinTraits;
  isSaving: boolean;
  error: unknown;
  onKeep: () => void;
  onAnswer: () => void;
}

/** Offers the questions again to a user whose type and tone are already known. */
export function TraitReview({ traits, isSaving, error, onKeep, onAnswer }: TraitReviewProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return (
    <Screen
      header={<CloseButton />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('analysis.questions.review.keep')}
            isLoading={isSaving}
            onPress={onKeep}
          />
          <Button variant="link" label={t('analysis.questions.review.answer')} onPress={onAnswer} />
        </>
      }
    >
      {!isShortScreen && !isLargeText && (
        <Row style={styles.face}>
          <FaceMap tone={traits.tone} zones={[]} width={140} />
        </Row>
      )}
      <PageTitle
        title={t('analysis.questions.review.title')}
        description={t('analysis.questions.review.description')}
      />
      <ListCard>
        <ListRow
          icon={DropIcon}
          title={capitalize(t(`terms.skinTypePhrase.${traits.skinType}`))}
          description={t(`analysis.traits.source.${traits.skinTypeSource}`)}
        />
        <ListRow
          leading={<ToneSwatch tone={traits.tone} size={40} />}
          title={t('analysis.traits.tone', { tone: formatTone(traits.tone) })}
          description={t(`analysis.traits.source.${traits.toneSource}`)}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'center' },
});
