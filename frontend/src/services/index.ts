import type { BundledPack } from './bundled-pack';
import type { ChangeNotifier } from './change-notifier';
import type { Clipboard } from './clipboard';
import type { Crypto } from './crypto';
import type { DeviceInfo } from './device';
import type { DocumentPicker } from './document-picker';
import type { FileStore } from './file-store';
import type { Haptics } from './haptics';
import type { ImageEditor, ImagePicker } from './images';
import type { KeyValueStorage, SecureStorage } from './key-value-storage';
import type { KeyboardSetup } from './keyboard-setup';
import type { NetworkStatus } from './network-status';
import type { Permissions, PersonalTextReader } from './personal-text';
import type { Sharing } from './sharing';
import type { Speech } from './speech';
import type { SqlDatabase } from './sql-database';
import type { TextInputHost } from './text-input-host';

type BodyChunk = { done: false; value: Uint8Array } | { done: true };

/** React Native's own `Response` type has no `body`. */
export type StreamingResponse = Response & {
  readonly body: { getReader(): { read(): Promise<BodyChunk> } } | null;
};

/** The capabilities that both processes have. */
export interface CommonServices {
  device: DeviceInfo;
  /** The container that the app and the keyboard share. Read-only in the iOS keyboard without Full Access. */
  files: FileStore;
  /** This process's temporary files, which the system can delete at any time. */
  cacheFiles: FileStore;
  database: SqlDatabase;
  bundledPack: BundledPack;
  changeNotifier: ChangeNotifier;
  speech: Speech;
  clipboard: Clipboard;
  network: NetworkStatus;
  /** The only way to the network. */
  fetch: (url: string, init?: RequestInit) => Promise<StreamingResponse>;
  /** The backend's address, without a trailing slash. */
  apiBaseUrl: string;
}

export interface AppServices extends CommonServices {
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  crypto: Crypto;
  permissions: Permissions;
  personalText: PersonalTextReader;
  keyboardSetup: KeyboardSetup;
  imagePicker: ImagePicker;
  imageEditor: ImageEditor;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  haptics: Haptics;
}

export interface KeyboardServices extends CommonServices {
  textInputHost: TextInputHost;
}
