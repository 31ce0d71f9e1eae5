import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  /** An additional option, shown below the message. */
  children?: ReactNode;
}

/** Requires confirmation of a destructive action. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorNotice error={error} />
      <Column gap="sm">
        <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
