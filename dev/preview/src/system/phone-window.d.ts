import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import type { SimulatedTextInputHost } from '@keyloom/stand-ins/simulated-text-input-host';

export type PhoneSetup = {
  apiBaseUrl: string;
  /** Written to an empty disk, by path. */
  initialFiles: Record<string, string>;
};

declare global {
  interface Window {
    /** The simulated phone once it has started, for the studio's side panel and for end-to-end tests. */
    phone: {
      device: SimulatedDevice;
      host: SimulatedTextInputHost;
      inspectLayout: () => Promise<string[]>;
      inspectMotion: () => Promise<string[]>;
    };
    /** Set by end-to-end tests, which run one build against their own server. */
    phoneSetup?: PhoneSetup;
  }
}
