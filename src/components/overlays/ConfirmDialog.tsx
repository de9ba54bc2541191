import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Typography } from '../Typography';
import { Overlay, type OverlayProps } from './Overlay';

export interface ConfirmOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends OverlayProps, ConfirmOptions {
  onConfirm: () => void;
}

function DialogPanel({
  progress,
  ...props
}: ConfirmDialogProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + progress.get() * 0.05 }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.panel, fadeStyle]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconTile
            isRound
            icon={props.icon}
            size={60}
            tone={props.isDestructive ? 'danger' : 'info'}
          />
          <Typography role="heading" variant="title" isCentered numberOfLines={3}>
            {props.title}
          </Typography>
          <Typography variant="secondary" color="secondaryText" isCentered>
            {props.message}
          </Typography>
        </ScrollView>
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? 'danger' : 'primary'}
          onPress={props.onConfirm}
        />
        <Button
          label={props.cancelLabel ?? t('common.cancel')}
          variant="plain"
          onPress={props.onClose}
        />
      </Animated.View>
    </View>
  );
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  return (
    <Overlay {...props}>{(progress) => <DialogPanel {...props} progress={progress} />}</Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center', padding: SPACING.xxl, pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    gap: SPACING.xs,
    padding: SPACING.xl,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.md },
}));
