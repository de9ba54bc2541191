import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/src/constants/theme';
import { Row } from './Layout';
import { Typography } from './Typography';

/** A label and its value, inside a `Card`. A value that does not fit beside the label goes below it. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row canWrap style={styles.row}>
      <Typography variant="secondary" color="secondaryText">
        {label}
      </Typography>
      <Typography selectable variant="secondary" weight="medium" style={styles.value}>
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', columnGap: SPACING.lg, rowGap: 2 },
  value: { flexShrink: 1 },
});
