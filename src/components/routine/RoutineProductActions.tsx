import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ListPlusIcon } from 'phosphor-react-native/src/icons/ListPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnCatalogProduct, useOwnedProducts } from '@/api/ownedProducts';
import { useRoutine } from '@/api/routine';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column, Row } from '@/components/ui/Stack';
import { showToast } from '@/store/toast';
import { getProductSteps, InRoutineNotice } from './InRoutineNotice';
import { PlacementSheet } from './PlacementPicker';

/** A catalogue product's two actions: put it in the routine, and mark it as owned. */
export function RoutineProductActions({ product }: { product: { id: string; name: string } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routine = useRoutine().data;
  const isOwned = useOwnedProducts().data?.products.some(({ id }) => id === product.id);
  const ownProduct = useOwnCatalogProduct();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const steps = getProductSteps(routine, product.id);
  const canPlace = Boolean(routine) && steps.length === 0;

  function markAsOwned() {
    ownProduct.mutate(product.id, {
      onSuccess: () => (canPlace ? setIsSheetOpen(true) : showToast(t('routine.owned.added'))),
    });
  }

  return (
    <Column gap="sm">
      {steps.length > 0 && <InRoutineNotice steps={steps} />}
      <Row gap="sm" isWrapping>
        {canPlace && (
          <Button
            variant="secondary"
            isCompact
            icon={ListPlusIcon}
            label={t('routine.placement.title')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          icon={isOwned ? CheckIcon : undefined}
          label={t(isOwned ? 'routine.owned.title' : 'routine.owned.badge')}
          isLoading={ownProduct.isPending}
          onPress={
            isOwned ? () => navigation.navigate('OwnedProduct', { id: product.id }) : markAsOwned
          }
          style={styles.button}
        />
      </Row>
      <ErrorNotice error={ownProduct.error} />
      <PlacementSheet
        product={product}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
