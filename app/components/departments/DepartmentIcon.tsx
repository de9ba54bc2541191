import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/src/components/IconTile';
import { SPACING } from '@/src/constants/theme';

const MAX_INDENT_DEPTH = 5;

/** The `leading` of a department's row, indented by its `depth` in the tree. */
export function DepartmentIcon({ depth = 0 }: { depth?: number }): ReactElement {
  return (
    <View style={{ marginStart: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg }}>
      <IconTile
        icon={depth === 0 ? 'git-network-outline' : 'return-down-forward'}
        tone={depth === 0 ? 'info' : 'neutral'}
        size={36}
      />
    </View>
  );
}
