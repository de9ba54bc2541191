import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { SIZES } from '@/src/constants/theme';
import { RATINGS } from '@/src/features/recruitment/boardRules';
import { useTranslation } from '@/src/i18n';

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'accent' : 'inactiveControl'}
    />
  );
}

export function StarRating({ rating }: { rating: number | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={rating ? t('recruitment.starCount', { count: rating }) : t('recruitment.unrated')}
      style={styles.row}
    >
      {RATINGS.map((value) => (
        <Star key={value} isFilled={value <= (rating ?? 0)} size={16} />
      ))}
    </View>
  );
}

interface StarRatingInputProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Pressing the current rating clears it. */
export function StarRatingInput({ rating, onChange }: StarRatingInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('recruitment.rating')} style={styles.row}>
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={t('recruitment.starCount', { count: value })}
          onPress={() => onChange(value === rating ? null : value)}
          style={styles.target}
        >
          <Star isFilled={value <= (rating ?? 0)} size={28} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
