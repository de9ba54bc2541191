import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, SIZES } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useTranslation } from '@/src/i18n';
import { IconButton, type IconButtonProps } from '../IconButton';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';

const TEXT_PROPS = {
  color: 'onPrimary',
  isCentered: true,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  actions?: (IconButtonProps | false | undefined)[];
}

export function TitleBar({ title, subtitle, actions = [] }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const titleLineCount = useHasLargeText() ? 2 : 1;
  const visibleActions = actions.filter((action) => action !== false && action !== undefined);
  // Equal widths at both ends keep the title centred.
  const width = SIZES.touchTarget * Math.max(visibleActions.length, 1);

  return (
    <Row style={styles.bar}>
      <View style={{ width }}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          color="text"
          background="headerButton"
          onPress={navigation.goBack}
        />
      </View>
      <Column isFlexible>
        <Typography role="heading" variant="header" numberOfLines={titleLineCount} {...TEXT_PROPS}>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="caption" numberOfLines={1} {...TEXT_PROPS}>
            {subtitle}
          </Typography>
        )}
      </Column>
      <View style={[styles.actions, { width }]}>
        {visibleActions.map((action) => (
          <IconButton key={action.label} color="onPrimary" {...action} />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZES.touchTarget + 2 },
  actions: { flexDirection: 'row' },
});
