import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/src/components/Layout';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';

/** An amount and its tag: a column at the end of a row, or one line below large text. */
export function AmountGroup({ children }: { children: ReactNode }): ReactElement {
  if (useHasLargeText()) return <Row canWrap>{children}</Row>;
  return <Column style={styles.column}>{children}</Column>;
}

const styles = StyleSheet.create({ column: { maxWidth: '65%', alignItems: 'flex-end' } });
