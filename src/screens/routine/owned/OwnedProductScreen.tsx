import { useNavigation } from '@react-navigation/native';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnedProduct, useDeleteOwnedProduct, useOwnedProducts } from '@/api/ownedProducts';
import { useRoutine } from '@/api/routine';
import { IngredientCheck } from '@/components/routine/IngredientCheck';
import { getProductSteps, InRoutineNotice } from '@/components/routine/InRoutineNotice';
import { PlacementPicker } from '@/components/routine/PlacementPicker';
import { StepImage } from '@/components/routine/StepImage';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';

function ProductHeading({ product }: { product: OwnedProduct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [product.product?.brand, product.product?.size].filter(Boolean).join(' · ');
  return (
    <Row gap="md">
      <StepImage step={{ ...product, ownedProduct: product }} size={72} />
      <Column isFlexible>
        <Text role="heading" variant="section">
          {product.name}
        </Text>
        {details !== '' && (
          <Text variant="small" color="textSecondary">
            {details}
          </Text>
        )}
      </Column>
      {!product.product && (
        <IconButton
          icon={PencilSimpleIcon}
          accessibilityLabel={t('routine.owned.edit')}
          onPress={() => navigation.navigate('CustomProduct', { id: product.id })}
        />
      )}
    </Row>
  );
}

/** The product's place in the routine, or the way to give it one. */
function RoutineUse({ product }: { product: OwnedProduct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routine = useRoutine().data;
  const steps = getProductSteps(routine, product.id);
  const pausedProduct = routine?.pausedProducts.find(({ id }) => id === product.id);

  if (pausedProduct) {
    return (
      <Notice
        tone="warning"
        icon={PauseCircleIcon}
        title={t('routine.irritation.paused', { date: formatDate(pausedProduct.pausedOn, 'day') })}
        message={t('routine.irritation.noticeMessage')}
        onPress={() => navigation.navigate('Irritation', { productId: product.id })}
      />
    );
  }
  if (steps.length > 0) return <InRoutineNotice steps={steps} />;
  if (routine) return <PlacementPicker productId={product.id} onPlaced={navigation.goBack} />;
  return (
    <>
      <Notice
        message={t(
          product.isMedicine ? 'routine.placement.rejected.medicine' : 'routine.owned.willJoin',
        )}
      />
      <Button label={t('routine.owned.done')} onPress={navigation.goBack} />
    </>
  );
}

export function OwnedProductScreen({ route, navigation }: RootScreenProps<'OwnedProduct'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const deleteProduct = useDeleteOwnedProduct();
  const [isConfirming, setIsConfirming] = useState(false);

  function finishDeletion() {
    setIsConfirming(false);
    showToast(t('routine.owned.removed'));
    navigation.goBack();
  }

  return (
    <Screen header={<BackHeader title={t('routine.owned.badge')} />}>
      <QueryView query={useOwnedProducts()} skeleton={<CardsSkeleton />}>
        {({ products, isOutdated }) => {
          const product = products.find((candidate) => candidate.id === id);
          if (!product) return <Notice tone="neutral" message={t('routine.owned.missing')} />;
          return (
            <>
              <ProductHeading product={product} />
              {isOutdated ? (
                <Notice tone="neutral" message={t('products.fit.outdated')} />
              ) : (
                <IngredientCheck product={product} />
              )}
              <RoutineUse product={product} />
              <Button
                variant="link"
                label={t('routine.owned.remove')}
                onPress={() => setIsConfirming(true)}
              />
            </>
          );
        }}
      </QueryView>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('routine.owned.removeTitle')}
        message={t('routine.owned.removeMessage')}
        confirmLabel={t('routine.owned.remove')}
        isLoading={deleteProduct.isPending}
        error={deleteProduct.error}
        onConfirm={() => deleteProduct.mutate(id, { onSuccess: finishDeletion })}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
