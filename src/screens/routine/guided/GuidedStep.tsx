import { StackActions, useNavigation } from '@react-navigation/native';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RoutineStep } from '@/api/routine';
import {
  describeMainReason,
  getProductId,
  getProductName,
} from '@/components/routine/describeStep';
import { StepImage } from '@/components/routine/StepImage';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { radii } from '@/theme';
import { PERIOD_STYLES } from '../PeriodArt';
import { CleansingTimer } from './CleansingTimer';

export function GuidedStep({ step }: { step: RoutineStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const isSmall = useIsCrampedText() || isShort;
  const { period, category } = step;
  const { textColor, secondaryColor, quietButtonVariant } = PERIOD_STYLES[period];
  const productId = getProductId(step);
  const name = productId ? getProductName(t, step) : describeMainReason(t, step.reasons);
  const amount = t(`routine.amount.${category}`);
  useAnnouncement(`${name}. ${amount}`);

  return (
    <>
      <View style={styles.image}>
        <StepImage step={step} size={isSmall ? 88 : 200} />
      </View>
      <Column gap="xs">
        <Heading variant={isSmall ? 'title' : 'display'} color={textColor} isCentered>
          {t(`routine.guided.verb.${category}`)}
        </Heading>
        <Text color={secondaryColor} isCentered>
          {name}
        </Text>
      </Column>
      <Column gap="sm">
        <Text variant="leadStrong" color={textColor} isCentered>
          {amount}
        </Text>
        <Text variant="lead" color={textColor} isCentered>
          {t(`routine.usage.${category}`)}
        </Text>
      </Column>
      <Row gap="sm" isWrapping style={styles.actions}>
        {category === 'cleanser' && <CleansingTimer variant={quietButtonVariant} />}
        {productId && (
          <Button
            variant={quietButtonVariant}
            isCompact
            icon={FireIcon}
            label={t('routine.irritation.action')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('Irritation', { productId, shouldPause: true }),
              )
            }
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.pill, overflow: 'hidden' },
  actions: { justifyContent: 'center' },
});
