import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Row } from './Layout';
import { Typography } from './Typography';

export function ProgressIndicator({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Typography variant="caption" color="secondaryText" isTabular>
        {percent}%
      </Typography>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flex: 1, height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.fill },
  bar: { height: 4, backgroundColor: colors.link },
}));
