import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
