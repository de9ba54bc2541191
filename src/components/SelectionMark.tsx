import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={24} />
  );
}
