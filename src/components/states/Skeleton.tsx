import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { Card, RowGroup } from '../Card';
import { Column, Row } from '../Layout';
import { RowFrame } from '../ListRow';

const PULSE_DURATION_MS = 800;
const LINE_WIDTH_PERCENTS = [62, 44, 54, 38, 58, 48, 40];

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = RADII.pill,
}: SkeletonBlockProps): ReactElement {
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: useThemeColors().fill }} />
  );
}

/** Pulses its `SkeletonBlock`s and announces that content is loading. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

function TextLines({ widthPercent }: { widthPercent: number }): ReactElement {
  return (
    <Column isFlexible gap="sm">
      <SkeletonBlock width={`${widthPercent}%`} />
      <SkeletonBlock width={`${widthPercent + 28}%`} height={10} />
    </Column>
  );
}

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <RowGroup>
        {LINE_WIDTH_PERCENTS.map((widthPercent) => (
          <RowFrame key={widthPercent} leading={<SkeletonBlock width={48} height={48} />}>
            <TextLines widthPercent={widthPercent} />
          </RowFrame>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton style={{ padding: SPACING.lg, gap: SPACING.md }}>
      {LINE_WIDTH_PERCENTS.slice(0, 2).map((widthPercent) => (
        <Card key={widthPercent}>
          <Row gap="md">
            <SkeletonBlock width={44} height={44} />
            <TextLines widthPercent={widthPercent} />
          </Row>
          <SkeletonBlock height={96} radius={RADII.control} />
        </Card>
      ))}
    </Skeleton>
  );
}
