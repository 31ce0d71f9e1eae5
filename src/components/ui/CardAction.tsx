import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';

/** A compact button that shares a wrapping `Row` with its siblings. */
export function CardAction(props: ComponentProps<typeof Button>) {
  return <Button isCompact style={styles.action} {...props} />;
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
