import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { Column, Row } from './Stack';

/** Shows `trailing`, such as a price, beside `children`, or below them with large text. */
export function SplitRow({ trailing, children, ...props }: ViewProps & { trailing: ReactNode }) {
  const isStacked = useIsLargeText();
  const Container = isStacked ? Column : Row;
  return (
    <Container gap={isStacked ? 'xs' : 'md'} {...props}>
      <Column isFlexible={!isStacked}>{children}</Column>
      {trailing}
    </Container>
  );
}
