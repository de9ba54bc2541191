import { createContext, useContext, type ComponentType } from 'react';
import type { IconName } from '@/src/components/Icon';
import type { TileColor } from '@/src/constants/theme';
import type { TranslationKey } from '@/src/i18n';
import type { Message, MessageKind, Org } from '@/src/services/api/generated';
import type { DeviceServices } from '@/src/services/device/types';
import type { SessionProcess } from '@/src/store/types';
import type { RootNavigation, ScreenDefinitions } from './navigation/types';

/** Something that a feature adds to a shared screen. `order` is unique within its slot. */
export interface Contribution {
  order: number;
  isVisible?: (org: Org) => boolean;
}

export interface Shortcut extends Contribution {
  labelKey: TranslationKey;
  icon: IconName;
  color: TileColor;
  onPress: (navigation: RootNavigation) => void;
}

export interface ChatShortcut extends Omit<Shortcut, 'onPress'> {
  onPress: (navigation: RootNavigation, conversationId: string) => void;
}

export interface Widget extends Contribution {
  Component: ComponentType;
}

export interface CollaborationSection extends Widget {
  labelKey: TranslationKey;
  /** Drawn at the corner of the section's pill. */
  Indicator?: ComponentType;
}

export interface MessageAction {
  labelKey: TranslationKey;
  icon: IconName;
  isAvailable: (message: Message) => boolean;
  onPress: (navigation: RootNavigation, message: Message) => void;
}

export interface MessageCardProps {
  message: Message;
  onLongPress: () => void;
}

/** Everything that a feature adds to the app. The shared screens know features only through it. */
export interface AppFeature {
  screens: ScreenDefinitions;
  sessionProcesses?: SessionProcess[];
  /** Removes what the feature keeps outside the session's storage scope. */
  onSignOut?: (device: DeviceServices) => Promise<void>;
  /** Mounted for as long as the user has an org. */
  rootWidgets?: Widget[];
  headerButtons?: Widget[];
  collaborationSections?: CollaborationSection[];
  quickActions?: Shortcut[];
  /** Offered by the chat composer's "+" button. */
  composerActions?: ChatShortcut[];
  messageActions?: MessageAction[];
  messageCards?: Partial<Record<MessageKind, ComponentType<MessageCardProps>>>;
  /** Management shows its cards, then its tiles, then its grid of tools. */
  managementCards?: Widget[];
  managementTiles?: Widget[];
  managementTools?: Shortcut[];
  /** Me shows its cards, then its shortcuts, then its sections, then one card of rows. */
  meCards?: Widget[];
  meShortcuts?: Shortcut[];
  meSections?: Widget[];
  meRows?: Widget[];
}

export const AppFeaturesContext = createContext<AppFeature[]>([]);

export function useAppFeatures(): AppFeature[] {
  return useContext(AppFeaturesContext);
}
