import { useNavigation } from '@react-navigation/native';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Routine } from '@/api/routine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/formatting/numbers';
import { spacing } from '@/theme';
import { useProductSwap } from './useProductSwap';

function CheaperAlternative({
  alternative,
}: {
  alternative: NonNullable<Routine['cheaperAlternative']>;
}) {
  const { t } = useTranslation();
  const { swapProduct, savingProductId } = useProductSwap();
  const { category, product, savingCents } = alternative;
  return (
    <>
      <Notice
        tone="success"
        icon={TagIcon}
        title={t('routine.total.savingTitle', { saving: formatPrice(savingCents) })}
        message={t('routine.total.savingMessage', {
          category: t(`terms.category.${category}`),
          product: `${product.name} (${product.brand})`,
        })}
      />
      <Button
        variant="secondary"
        isCompact
        label={t('routine.total.useCheaper')}
        isLoading={savingProductId !== undefined}
        onPress={() => swapProduct(alternative, product.id)}
      />
    </>
  );
}

export function RoutineTotal({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="lg">
      {routine.productCount > 0 && (
        <Card style={styles.card}>
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {t('routine.total.title')}
            </Text>
            <Text variant="title">{formatPrice(routine.totalCents)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('routine.total.description', { count: routine.productCount })}
            </Text>
          </Column>
          {routine.cheaperAlternative && (
            <CheaperAlternative alternative={routine.cheaperAlternative} />
          )}
        </Card>
      )}
      {routine.updates.length > 0 && (
        <Button
          variant="link"
          isCompact
          label={t('routine.changes.open')}
          onPress={() => navigation.navigate('RoutineChanges')}
        />
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('routine.total.disclaimer')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
