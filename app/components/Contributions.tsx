import type { ReactElement } from 'react';
import type { ShortcutItem } from '@/src/components/ShortcutGrid';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import {
  useAppFeatures,
  type AppFeature,
  type Contribution,
  type Shortcut,
  type Widget,
} from '../appFeature';
import { useRootNavigation } from '../navigation/useRootNavigation';

type SlotName<Item> = {
  [Name in keyof AppFeature]-?: AppFeature[Name] extends Item[] | undefined ? Name : never;
}[keyof AppFeature];

/** What the features add to one slot for the current org, in order. */
export function useContributions<Item extends Contribution>(
  getItems: (feature: AppFeature) => Item[] | undefined,
): Item[] {
  const org = useCurrentOrg();
  return useAppFeatures()
    .flatMap((feature) => getItems(feature) ?? [])
    .filter((item) => item.isVisible?.(org) ?? true)
    .sort((first, second) => first.order - second.order);
}

export function useShortcuts(slot: SlotName<Shortcut>): ShortcutItem[] {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  return useContributions((feature) => feature[slot]).map(({ labelKey, icon, color, onPress }) => ({
    label: t(labelKey),
    icon,
    color,
    onPress: () => onPress(navigation),
  }));
}

export function Widgets({ slot }: { slot: SlotName<Widget> }): ReactElement[] {
  const widgets = useContributions<Widget>((feature) => feature[slot]);
  return widgets.map(({ order, Component }) => <Component key={order} />);
}
