import { useTranslation } from 'react-i18next';
import type { Product } from '@/api/products';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { formatTone } from '@/formatting/numbers';
import { capitalize } from '@/formatting/text';
import { terms } from '@/locales/pt-BR/terms';

const SKIN_TYPE_COUNT = Object.keys(terms.skinType).length;

/** What the product is, followed by the skin types and tones that it suits. */
export function ProductBadges({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { texture, spf, isTinted, skinTypes, minTone, maxTone } = product;

  const traits = [
    texture && t(`products.texture.${texture}`),
    spf !== null && t('products.detail.spf', { spf }),
    isTinted && t('products.detail.tinted'),
  ].filter((label) => typeof label === 'string');

  const suitability: string[] =
    skinTypes.length === SKIN_TYPE_COUNT
      ? [t('products.detail.allSkinTypes')]
      : skinTypes.map((skinType) => capitalize(t(`terms.skinTypePhrase.${skinType}`)));
  if (minTone > 1 || maxTone < 6) {
    const key = minTone === maxTone ? 'tone' : 'toneRange';
    suitability.push(
      t(`products.detail.${key}`, { min: formatTone(minTone), max: formatTone(maxTone) }),
    );
  }

  return (
    <Row isWrapping gap="xs">
      {traits.map((label) => (
        <Badge key={label} label={label} />
      ))}
      {suitability.map((label) => (
        <Badge key={label} label={label} tone="accent" />
      ))}
    </Row>
  );
}
