import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';
import { ConnectionError } from '@/api/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { Notice } from './Notice';

/** Shows the message of a failed action's `error`. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);

  if (!message) return null;
  const isOffline = error instanceof ConnectionError;
  return (
    <View role="alert" accessible>
      <Notice
        message={message}
        tone={isOffline ? 'warning' : 'danger'}
        icon={isOffline ? CloudSlashIcon : WarningCircleIcon}
      />
    </View>
  );
}
