import type { PropsWithChildren } from 'react';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** A form field that consists of chips. */
export function ChipGroup({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>) {
  return (
    <Column gap="sm">
      <Text variant="smallStrong">{label}</Text>
      <Row isWrapping gap="sm">
        {children}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
