import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Typography } from './Typography';

/** A label and its value, inside a `Card`. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap="lg" style={styles.row}>
      <Typography variant="secondary" color="secondaryText" style={styles.label}>
        {label}
      </Typography>
      <Typography selectable variant="secondary" weight="medium" style={styles.value}>
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'space-between' },
  label: { maxWidth: '50%' },
  value: { flexShrink: 1 },
});
