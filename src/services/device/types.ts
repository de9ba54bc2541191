import type { AxiosInstance, CreateAxiosDefaults } from 'axios';
import type { ComponentType, ReactNode } from 'react';
import type { RealtimeClient } from '../realtime/realtimeClient';

export type Unsubscribe = () => void;

/** Small secrets, kept in the system keychain. */
export interface CredentialStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  size: number;
  /** Set for a photo. */
  dimensions?: { width: number; height: number };
}

/** An empty list means that the user cancelled. */
export type PickResult = PickedFile[] | 'denied';

export interface MediaPicker {
  takePhoto(): Promise<PickResult>;
  pickPhotos(maxCount: number): Promise<PickResult>;
  pickDocuments(maxCount: number): Promise<PickResult>;
}

export interface FileDescriptor {
  name: string;
  mime: string;
}

/** Paths are relative to the app's document directory. */
export interface FileStore {
  /** Copies a picked file and returns the URI of the copy. */
  importFile(sourceUri: string, path: string): Promise<string>;
  listFiles(directoryPath: string): Promise<{ name: string; uri: string }[]>;
  readText(path: string): Promise<string | null>;
  /** `uri` comes from `importFile` or `listFiles`. */
  readBase64(uri: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
  appendFilePart(form: FormData, file: { uri: string; mime: string }): Promise<void>;
  /** Keeps a copy of an immutable file, so that it can be shared offline. */
  cacheRemoteFile(url: string, headers: Record<string, string>): Promise<void>;
  isRemoteFileCached(url: string): Promise<boolean>;
  /** Downloads a file unless it is cached, and opens the system share sheet for it. */
  shareRemoteFile(
    url: string,
    headers: Record<string, string>,
    file: FileDescriptor,
  ): Promise<void>;
  /** Deletes cached images and downloads, picked files and the copies made for sharing. */
  clearCaches(): Promise<void>;
  getCacheBytes(): Promise<number>;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PushTokenProvider {
  getPermission(): Promise<PermissionState>;
  /** Asks for permission if needed. Null when it is denied or the build has no push credentials. */
  requestToken(channelName: string): Promise<string | null>;
  /** Reports the link of each tapped push, including the one that started the app. */
  subscribeToTaps(listener: (link: string) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  dismissAll(): Promise<void>;
}

export interface Reminder {
  /** Differs for each `timestampMs` of a record. */
  id: string;
  timestampMs: number;
  title: string;
  body: string;
  link: string;
}

export interface ReminderOptions {
  channelName: string;
  /** Cancels nothing, for a list that is known to be incomplete. */
  keepsUnlisted: boolean;
}

/** Local notifications. They need the permission that `PushTokenProvider` asks for. */
export interface ReminderScheduler {
  /** Replaces the pending reminders by as many of `reminders`, earliest first, as the system keeps. */
  setReminders(reminders: Reminder[], options: ReminderOptions): Promise<void>;
  /** Removes pending and displayed reminders. */
  clearReminders(): Promise<void>;
  /** Reports the link of each tapped reminder, including the one that started the app. */
  subscribeToTaps(listener: (link: string) => void): Unsubscribe;
}

export interface BiometricAuthenticator {
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or is not recognized. */
  authenticateUser(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number | null;
  /** Only Android reports a mocked position. */
  isMocked: boolean;
  timestampMs: number;
}

/** `disabled` means that the phone's location service is off. */
export type LocationAccess = PermissionState | 'approximate' | 'disabled';

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, where the system still offers it. */
  requestAccess(): Promise<LocationAccess>;
  /** Reports high-accuracy positions. It may report none, so the caller needs its own timeout. */
  watchPosition(listener: (position: Position) => void): Promise<Unsubscribe>;
}

/** An address book entry, with its first number and email address. A missing field is empty. */
export interface PhoneContact {
  id: string;
  name: string;
  company: string;
  phone: string;
  email: string;
}

/** `limited` means that the user shares only some contacts, which iOS 18 and later allow. */
export type ContactAccess = PermissionState | 'limited';

export interface ContactReader {
  /** `undetermined` for as long as the system still offers its prompt. */
  getAccess(): Promise<ContactAccess>;
  requestAccess(): Promise<void>;
  /** Shows the system picker for sharing more contacts. Requires `limited` access. */
  extendLimitedAccess(): Promise<void>;
  /** Ordered by name. Requires `granted` or `limited` access. */
  readContacts(): Promise<PhoneContact[]>;
}

/** The map fills its parent and takes no touches. */
export interface RadiusMapProps {
  center: Coordinates;
  radiusM: number;
  position: Coordinates | null;
}

/** The view fills its parent and never navigates away from `source`. */
export interface WebViewProps {
  source: { uri: string } | { html: string };
  label: string;
  allowsScripts?: boolean;
  onLinkPress: (url: string) => void;
  /** Posted to the page once it has loaded. Unlike the URL, it may hold a secret. */
  initialMessage?: string;
  /** Receives the page's replies to `initialMessage`. */
  onMessage?: (message: string) => void;
  onError?: () => void;
}

export interface DatePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that differs between a phone and the development preview. An entry point passes it. */
export interface DeviceServices {
  deviceName: string;
  platform: 'ios' | 'android' | 'other';
  credentialStore: CredentialStore;
  crashReporter: CrashReporter;
  networkMonitor: NetworkMonitor;
  mediaPicker: MediaPicker;
  fileStore: FileStore;
  pushTokenProvider: PushTokenProvider;
  reminderScheduler: ReminderScheduler;
  locationProvider: LocationProvider;
  contactReader: ContactReader;
  biometricAuthenticator: BiometricAuthenticator;
  /** Hides the app's content from the app switcher's snapshot. */
  setSnapshotHidden(isHidden: boolean): Promise<void>;
  /** Applies to the system's own views within the app, such as the keyboard and the pickers. */
  setAppearance(appearance: 'light' | 'dark' | 'system'): void;
  createHttpClient(defaults: CreateAxiosDefaults): AxiosInstance;
  createRealtimeClient(serverUrl: string, token: string): RealtimeClient;
  DatePicker: ComponentType<DatePickerProps>;
  RadiusMap: ComponentType<RadiusMapProps>;
  WebView: ComponentType<WebViewProps>;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
}
