import { useTranslation } from 'react-i18next';
import { ConnectionError } from '@/api/errors';
import { useConnectionText } from '@/hooks/useConnectionText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = error instanceof ConnectionError;
  const connectionText = useConnectionText(isOffline ? error.reason : undefined);
  return (
    <EmptyState
      subject={isOffline ? 'offline' : 'error'}
      isCompact={isCompact}
      title={isOffline ? connectionText.title : t('common.errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
