import type { ReactElement } from 'react';
import { useTranslation } from '@/src/i18n';
import { IconButton } from './IconButton';
import { useFeedback } from './overlays/FeedbackProvider';

interface OrderMenuButtonProps<Item> {
  itemName: string;
  items: Item[];
  index: number;
  onChange: (items: Item[]) => void;
  /** Replaces `onChange` for a removal, such as one that needs confirmation. */
  onRemove?: (remainingItems: Item[]) => void;
}

/** Moves or removes the item at `index` of an ordered list. */
export function OrderMenuButton<Item>({
  itemName,
  items,
  index,
  onChange,
  onRemove = onChange,
}: OrderMenuButtonProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const otherItems = items.filter((_, itemIndex) => itemIndex !== index);

  function moveItem(targetIndex: number): void {
    onChange([
      ...otherItems.slice(0, targetIndex),
      ...items.slice(index, index + 1),
      ...otherItems.slice(targetIndex),
    ]);
  }

  function showMenu(): void {
    showActions({
      title: itemName,
      actions: [
        index > 0 && {
          label: t('common.order.moveUp'),
          icon: 'arrow-up',
          onPress: () => moveItem(index - 1),
        },
        index < items.length - 1 && {
          label: t('common.order.moveDown'),
          icon: 'arrow-down',
          onPress: () => moveItem(index + 1),
        },
        {
          label: t('common.order.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => onRemove(otherItems),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={20}
      label={t('common.order.menu', { name: itemName })}
      onPress={showMenu}
    />
  );
}
