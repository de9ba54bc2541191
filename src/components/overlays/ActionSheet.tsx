import type { ReactElement, ReactNode } from 'react';
import type { TileColor } from '@/src/constants/theme';
import { RowGroup } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Draws the icon on a coloured tile, for an action that opens a screen. */
  color?: TileColor;
  isDestructive?: boolean;
  /** A rejection is shown as a toast. */
  onPress: () => unknown;
}

export interface ActionSheetOptions {
  title?: string;
  renderHeader?: (closeSheet: () => void) => ReactNode;
  actions: (SheetAction | false)[];
}

interface ActionSheetProps extends OverlayProps, ActionSheetOptions {
  onSelect: (action: SheetAction) => void;
}

export function ActionSheet({
  actions,
  renderHeader,
  onSelect,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {renderHeader?.(sheetProps.onClose)}
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              leading={
                action.color && <IconTile icon={action.icon} color={action.color} size={40} />
              }
              title={action.label}
              isDestructive={action.isDestructive}
              hasChevron={action.color !== undefined}
              onPress={() => onSelect(action)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
