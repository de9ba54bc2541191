import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { RADII } from '@/src/constants/theme';

const SIZE = 236;
const QUIET_ZONE_MODULE_COUNT = 3;

/** Black on white in both themes, since scanners expect that. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const xml = renderSVG(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <SvgXml xml={xml} width={SIZE} height={SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control, overflow: 'hidden' },
});
