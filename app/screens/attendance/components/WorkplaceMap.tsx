import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/src/hooks/useServices';
import type { RadiusMapProps } from '@/src/services/device/types';

/** Memoized, because the check-in screen renders once a second. */
export const WorkplaceMap = memo(function WorkplaceMap(props: RadiusMapProps): ReactElement {
  const { RadiusMap } = useServices().device;
  return (
    <View aria-hidden style={styles.map}>
      <RadiusMap {...props} />
    </View>
  );
});

const styles = StyleSheet.create({ map: { height: 180, overflow: 'hidden' } });
