import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  );
}
