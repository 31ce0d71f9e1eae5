import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useControls } from '@/api/supervision';
import type { Schemas } from '@/api/types';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/theme';
import { useOpenOffer } from './useOpenOffer';

/** An offer's row. It is a link unless a minor's store links are off. */
export function OfferLink({ offer, children }: PropsWithChildren<{ offer: Schemas['Offer'] }>) {
  const openOffer = useOpenOffer(offer);
  const content = <Column isFlexible>{children}</Column>;
  if (!openOffer) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="link" onPress={openOffer} style={styles.row}>
      {content}
      <ArrowUpRightIcon size={18} color={colors.accent} />
    </Touchable>
  );
}

/** Explains why the offers are no links. Renders nothing while they are. */
export function StoreLinksNotice() {
  const { t } = useTranslation();
  if (useControls().areStoreLinksAllowed) return null;
  return (
    <Notice
      tone="neutral"
      icon={StorefrontIcon}
      message={t('family.supervision.storeLinksNotice')}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
