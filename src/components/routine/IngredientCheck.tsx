import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';
import type { OwnedProduct } from '@/api/ownedProducts';
import { formatGroup } from '@/components/products/formatGroup';
import { Notice } from '@/components/ui/Notice';

type Conflict = Omit<OwnedProduct['conflicts'][number], 'ingredients'> & { ingredients?: string[] };

interface IngredientCheckProps {
  product: { conflicts: Conflict[]; hasFullIngredientList: boolean };
}

/** What an owned product's ingredients mean for this user. */
export function IngredientCheck({
  product: { conflicts, hasFullIngredientList },
}: IngredientCheckProps) {
  const { t } = useTranslation();
  // Several causes can exclude one group; only the first is shown.
  const sentences = conflicts
    .filter(({ group }, index) => conflicts.findIndex((other) => other.group === group) === index)
    .map(({ cause, group, ingredients = [] }) => {
      const names = ingredients.length > 0 ? ` (${ingredients.join(', ')})` : '';
      return t(`routine.owned.check.conflict.${cause}`, { group: formatGroup(t, group) + names });
    });

  if (sentences.length > 0) {
    return (
      <Notice
        tone="warning"
        icon={WarningIcon}
        title={t('routine.owned.check.conflictTitle')}
        message={sentences.join(' ')}
      />
    );
  }
  if (!hasFullIngredientList) {
    return (
      <Notice
        tone="neutral"
        icon={QuestionIcon}
        title={t('routine.owned.check.unknownTitle')}
        message={t('routine.owned.check.unknown')}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon={SealCheckIcon}
      title={t('routine.owned.check.clearTitle')}
      message={t('routine.owned.check.clear')}
    />
  );
}
