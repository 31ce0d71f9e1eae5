import { useNavigation } from '@react-navigation/native';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { HandPalmIcon } from 'phosphor-react-native/src/icons/HandPalm';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoutineStep } from '@/api/routine';
import {
  describeFrequency,
  describeReason,
  getProductId,
  getProductName,
} from '@/components/routine/describeStep';
import { IconLine } from '@/components/routine/IconLine';
import { IngredientCheck } from '@/components/routine/IngredientCheck';
import { StepImage } from '@/components/routine/StepImage';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatPrice } from '@/formatting/numbers';
import { colors } from '@/theme';
import { StalePriceNote } from '../prices';
import { StepActions } from './StepActions';
import type { StepMoves } from './useStepMoves';

interface StepPosition {
  order: number;
  stepCount: number;
  moves: StepMoves;
}

interface StepDetailsSheetProps {
  step: RoutineStep;
  /** `undefined` for a step that has not started. */
  position: StepPosition | undefined;
  /** False while the reasons predate a profile change. */
  hasReasons: boolean;
  isOpen: boolean;
  onClose: () => void;
}

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}

function ProductLink({ step, onPress }: { step: RoutineStep; onPress: () => void }) {
  const { t } = useTranslation();
  const { product, ownedProduct } = step;
  const priceCents = product?.lowestPriceCents;
  const price = ownedProduct ? t('routine.owned.badge') : priceCents && formatPrice(priceCents);
  return (
    <Card onPress={onPress} accessibilityHint={t('routine.step.openProduct')}>
      <Row gap="md">
        <StepImage step={step} size={60} />
        <Column isFlexible>
          <Text variant="cardTitle">{getProductName(t, step)}</Text>
          <Text variant="small" color="textSecondary">
            {[product?.brand, product?.size, price].filter(Boolean).join(' · ')}
          </Text>
          {product && !ownedProduct && <StalePriceNote staleAt={product.lowestPriceStaleAt} />}
        </Column>
        <CaretRightIcon size={16} color={colors.outline} />
      </Row>
    </Card>
  );
}

function MoveControls({ moves }: { moves: StepMoves }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="smallStrong">{t('routine.step.reorder')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('routine.step.dragHint')}
        </Text>
      </Column>
      <IconButton
        icon={ArrowUpIcon}
        accessibilityLabel={t('routine.step.moveUp')}
        isDisabled={!moves.moveUp}
        onPress={() => moves.moveUp?.()}
      />
      <IconButton
        icon={ArrowDownIcon}
        accessibilityLabel={t('routine.step.moveDown')}
        isDisabled={!moves.moveDown}
        onPress={() => moves.moveDown?.()}
      />
    </Row>
  );
}

export function StepDetailsSheet({
  step,
  position,
  hasReasons,
  isOpen,
  onClose,
}: StepDetailsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productId = getProductId(step);
  const { category, product, ownedProduct } = step;
  const reasons = hasReasons ? step.reasons.map((reason) => describeReason(t, reason)) : [];
  const title = position
    ? t('routine.step.position', { order: position.order, stepCount: position.stepCount })
    : t('routine.upcoming.startsOn', { date: formatDate(step.scheduledSince, 'day') });

  function openProduct(id: string) {
    onClose();
    if (product) navigation.navigate('ProductDetail', { productId: id, summary: product });
    else navigation.navigate('OwnedProduct', { id });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={productId ? title : t(`terms.category.${category}`)}
    >
      {productId && <ProductLink step={step} onPress={() => openProduct(productId)} />}
      <StepActions step={step} hasStarted={position !== undefined} onClose={onClose} />
      {ownedProduct && hasReasons && <IngredientCheck product={ownedProduct} />}
      <Section title={t('routine.step.howToUse')}>
        <IconLine icon={DropIcon} text={t(`routine.amount.${category}`)} />
        <IconLine icon={CalendarBlankIcon} text={describeFrequency(t, step)} />
        <IconLine icon={HandPalmIcon} text={t(`routine.usage.${category}`)} />
      </Section>
      {step.strongActive && (
        <Notice tone="warning" message={t(`routine.caution.${step.strongActive}`)} />
      )}
      {reasons.length > 0 && (
        <Section title={t(productId ? 'routine.step.why' : 'routine.step.whyNone')}>
          {reasons.map((reason) => (
            <IconLine key={reason} icon={productId ? CheckIcon : InfoIcon} text={reason} />
          ))}
        </Section>
      )}
      {category === 'sunscreen' ? (
        <Notice tone="neutral" message={t('routine.step.sunscreenStaysLast')} />
      ) : (
        position && <MoveControls moves={position.moves} />
      )}
    </Sheet>
  );
}
