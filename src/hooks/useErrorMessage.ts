import { useTranslation } from 'react-i18next';
import { ApiError, ConnectionError, UnconfirmedWriteError, WriteError } from '@/api/errors';

/** Returns a function that turns any request error into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  const formatWait = (seconds: number) => {
    const minutes = Math.ceil(seconds / 60);
    const hours = Math.ceil(minutes / 60);
    if (seconds < 60) return t('common.wait.seconds', { count: seconds });
    if (minutes <= 90) return t('common.wait.minutes', { count: minutes });
    if (hours <= 48) return t('common.wait.hours', { count: hours });
    return t('common.wait.days', { count: Math.ceil(hours / 24) });
  };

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
