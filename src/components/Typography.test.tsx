import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { LargeTextProvider } from '@/src/hooks/useHasLargeText';
import { Typography } from './Typography';

it.each([
  [1, undefined, 1],
  [2, undefined, 2],
  [2, 1.3, 1],
])(
  'at fontScale %d with maxFontSizeMultiplier %s allows %d lines',
  (fontScale, maxMultiplier, expectedLineCount) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(
      <Typography numberOfLines={1} maxFontSizeMultiplier={maxMultiplier}>
        Title
      </Typography>,
      { wrapper: LargeTextProvider },
    );

    expect(screen.getByText('Title')).toHaveProp('numberOfLines', expectedLineCount);
  },
);
