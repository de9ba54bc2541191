import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/src/constants/theme';
import { Typography } from '../Typography';
import { useInvalidFieldRef } from './errorScrolling';

/** What every field of a `FormScreen` takes. `name` is the path of its value in the form. */
export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const fieldRef = useInvalidFieldRef(error !== undefined);
  return (
    <View ref={fieldRef} style={styles.frame}>
      <Typography variant="secondary" weight="medium" color="secondaryText" style={styles.text}>
        {label}
      </Typography>
      {children}
      {Boolean(error ?? hint) && (
        <Typography
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.text}
        >
          {error ?? hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 }, text: { paddingHorizontal: SPACING.xs } });
