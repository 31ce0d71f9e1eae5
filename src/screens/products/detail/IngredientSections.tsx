import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/api/products';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function KeyIngredients({ product }: { product: Product }) {
  const { t } = useTranslation();
  if (product.keyIngredients.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('products.detail.keyIngredients')} />
      <ListCard>
        {product.keyIngredients.map(({ name, active }, index) => (
          <ListRow
            key={index}
            icon={DropIcon}
            title={name}
            description={active ? t(`products.active.${active}.benefit`) : undefined}
          />
        ))}
      </ListCard>
    </Column>
  );
}

/** The ingredients that the user should avoid are set in bold. */
export function FullIngredientList({ product }: { product: Product }) {
  const { t } = useTranslation();
  const conflictingNames = product.fit?.conflicts.flatMap((conflict) => conflict.ingredients) ?? [];
  return (
    <Column gap="md">
      <SectionHeader title={t('products.detail.fullList')} />
      <Card>
        <Text selectable variant="small" color="textSecondary">
          {product.ingredients.length === 0 && t('products.detail.noIngredientList')}
          {product.ingredients.flatMap((name, index) => [
            index > 0 && ', ',
            conflictingNames.includes(name) ? (
              <Text key={index} variant="smallStrong" color="warning">
                {name}
              </Text>
            ) : (
              name
            ),
          ])}
        </Text>
      </Card>
    </Column>
  );
}
