import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from '../IconButton';

/** Empties the field at whose end it stands. */
export function ClearButton(props: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return <IconButton icon="close-circle" size={18} {...props} />;
}
