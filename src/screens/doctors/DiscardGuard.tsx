import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';

/** Asks before the user leaves a screen that holds unsent text. */
export function DiscardGuard({ hasUnsentText }: { hasUnsentText: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title={t('doctors.discard.title')}
      message={t('doctors.discard.message')}
      confirmLabel={t('doctors.discard.confirm')}
      cancelLabel={t('doctors.discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
