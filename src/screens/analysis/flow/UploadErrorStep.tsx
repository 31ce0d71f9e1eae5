import { useTranslation } from 'react-i18next';
import { ConnectionError, hasErrorCode, UnconfirmedWriteError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { useConnectionText } from '@/hooks/useConnectionText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { type MessageContent, MessageLayout } from './MessageLayout';

interface UploadErrorStepProps {
  error: unknown;
  onRetry: () => void;
  onRetake: () => void;
}

export function UploadErrorStep({ error, onRetry, onRetake }: UploadErrorStepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const connectionFailure = error instanceof ConnectionError ? error.reason : undefined;
  const connectionText = useConnectionText(connectionFailure);

  const describeError = (): MessageContent => {
    const isTimeout = connectionFailure === 'timeout' && !(error instanceof UnconfirmedWriteError);
    if (isTimeout || hasErrorCode(error, 'analysis_timeout')) {
      const message = t('analysis.errors.analysis_timeout');
      return { subject: 'waiting', title: t('analysis.failure.timeoutTitle'), message };
    }
    const message = getErrorMessage(error);
    return connectionFailure
      ? { subject: 'offline', title: connectionText.title, message }
      : { subject: 'error', title: t('analysis.failure.errorTitle'), message };
  };

  return (
    <MessageLayout
      {...describeError()}
      footer={
        <>
          <Button
            label={t(
              hasErrorCode(error, 'refinement_closed')
                ? 'analysis.refinement.useInNewAnalysis'
                : 'common.retry',
            )}
            onPress={onRetry}
          />
          <Button variant="link" label={t('analysis.takeAnother')} onPress={onRetake} />
        </>
      }
    />
  );
}
