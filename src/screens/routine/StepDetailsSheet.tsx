import type { Icon } from 'phosphor-react-native';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { HandPalmIcon } from 'phosphor-react-native/src/icons/HandPalm';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RoutineStep } from '@/api/routine';
import { StepImage } from '@/components/routine/StepImage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme';
import { describeFrequency, describeReason, getProductName } from './describeStep';
import type { StepMoves } from './useStepMoves';

interface StepDetailsSheetProps {
  step: RoutineStep;
  stepCount: number;
  moves: StepMoves;
  isOpen: boolean;
  onClose: () => void;
  onOpenProduct: (productId: string) => void;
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

function Line({ icon: LineIcon, text }: { icon: Icon; text: string }) {
  return (
    <Row gap="sm" style={styles.line}>
      <LineIcon size={18} color={colors.accent} />
      <Text variant="small" style={styles.flexibleText}>
        {text}
      </Text>
    </Row>
  );
}

function MoveControls({
  step,
  stepCount,
  moves,
}: Pick<StepDetailsSheetProps, 'step' | 'stepCount' | 'moves'>) {
  const { t } = useTranslation();
  if (step.category === 'sunscreen')
    return <Notice tone="neutral" message={t('routine.step.sunscreenStaysLast')} />;
  return (
    <Row gap="sm">
      <Text variant="smallStrong" style={styles.flexibleText}>
        {t('routine.step.position', { order: step.order, stepCount })}
      </Text>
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
  isOpen,
  onClose,
  onOpenProduct,
  ...props
}: StepDetailsSheetProps) {
  const { t } = useTranslation();
  const { step } = props;
  const { product } = step;
  const reasons = step.reasons.map((reason) => describeReason(t, reason));

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`terms.category.${step.category}`)}>
      <Row gap="md">
        <StepImage step={step} size={68} />
        <Column isFlexible>
          <Text variant="cardTitle">{getProductName(t, step)}</Text>
          <Text variant="small" color="textSecondary">
            {product
              ? [product.brand, product.size].filter(Boolean).join(' · ')
              : t('routine.ownProduct')}
          </Text>
        </Column>
      </Row>
      <Section title={product ? t('routine.step.why') : t('routine.step.whyNone')}>
        {reasons.map((reason) => (
          <Line key={reason} icon={product ? CheckIcon : InfoIcon} text={reason} />
        ))}
      </Section>
      <Section title={t('routine.step.howToUse')}>
        <Line icon={DropIcon} text={t(`routine.amount.${step.category}`)} />
        <Line icon={CalendarBlankIcon} text={describeFrequency(t, step)} />
        <Line icon={HandPalmIcon} text={t(`routine.usage.${step.category}`)} />
      </Section>
      {step.strongActive && (
        <Notice tone="warning" message={t(`routine.caution.${step.strongActive}`)} />
      )}
      <MoveControls {...props} />
      {product && (
        <Button label={t('routine.step.openProduct')} onPress={() => onOpenProduct(product.id)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  flexibleText: { flex: 1 },
});
