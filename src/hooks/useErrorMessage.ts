import { useTranslation } from 'react-i18next';
import { ApiError, ConnectionError, UnconfirmedWriteError, WriteError } from '@/api/errors';

/** Returns a function that turns any request error into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  const formatWait = (seconds: number) =>
    seconds < 60
      ? t('common.wait.seconds', { count: seconds })
      : t('common.wait.minutes', { count: Math.ceil(seconds / 60) });

  return (error) => {
    if (error instanceof UnconfirmedWriteError) return t('common.write.unconfirmed');
    if (error instanceof WriteError) return t(`common.write.errors.${error.reason}`);
    if (error instanceof ConnectionError) {
      const { reason } = error;
      const isCauseKnown = reason === 'no_network' || reason === 'outage';
      return t(
        isCauseKnown ? `common.connection.error.${reason}` : 'common.errors.needs_connection',
      );
    }
    const defaultValue = t('common.errors.internal_error');
    if (!(error instanceof ApiError)) return defaultValue;
    const wait = formatWait(error.retryAfterSeconds ?? 60);
    return t(`apiErrors.${error.errorCode}`, { defaultValue, wait });
  };
}
