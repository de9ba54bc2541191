import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { useThemeColors } from '@/src/hooks/useTheme';
import { measureMapView } from './mapGeometry';
import type { RadiusMapProps } from './types';

const HALF_HEIGHT = 100;
const GRID_PATH = Array.from({ length: 21 }, (_, index) => (index - 10) * 30)
  .map((offset) => `M${offset} -300V300M-300 ${offset}H300`)
  .join('');

/** Draws the radius and the position to scale on a plain grid, where no map tiles are available. */
export function SchematicMap(props: RadiusMapProps): ReactElement {
  const colors = useThemeColors();
  const { eastM, northM, halfSpanM } = measureMapView(props);
  const scale = HALF_HEIGHT / halfSpanM;
  const dot = { cx: eastM * scale, cy: -northM * scale };

  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Path d="M-300 -300H300V300H-300Z" fill={colors.fill} />
      <Path d={GRID_PATH} stroke={colors.surface} strokeWidth={2} />
      <Circle
        r={props.radiusM * scale}
        fill={colors.link}
        fillOpacity={0.16}
        stroke={colors.link}
        strokeWidth={1.5}
      />
      <Circle r={5} fill={colors.text} />
      {props.position && <Circle {...dot} r={18} fill={colors.primary} fillOpacity={0.22} />}
      {props.position && (
        <Circle {...dot} r={9} fill={colors.primary} stroke={colors.onPrimary} strokeWidth={3} />
      )}
    </Svg>
  );
}
