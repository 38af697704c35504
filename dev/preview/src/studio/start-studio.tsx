import './studio.css';

import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { mountRoot } from '../system/mount-root';
import { SystemControls } from './system-controls';

const SCREEN_SIZES = {
  Phone: { width: 390, height: 800 },
  'Small phone': { width: 320, height: 600 },
  Landscape: { width: 800, height: 390 },
  Tablet: { width: 820, height: 1000 },
};
const DEVICE_POLL_INTERVAL_MS = 200;

type ScreenName = keyof typeof SCREEN_SIZES;

function Studio(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenName, setScreenName] = useState<ScreenName>('Phone');
  const [device, setDevice] = useState<SimulatedDevice>();

  useEffect(() => {
    // The frame creates a new device whenever it loads.
    const timer = setInterval(
      () => setDevice(frameRef.current?.contentWindow?.phone?.device),
      DEVICE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="studio">
      <iframe ref={frameRef} title="Phone" src={location.href} style={SCREEN_SIZES[screenName]} />
      <section>
        <h1>Keyloom preview</h1>
        <label>
          Screen
          <select value={screenName} onChange={(event) => setScreenName(event.target.value as ScreenName)}>
            {Object.keys(SCREEN_SIZES).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {device && (
          <SystemControls
            device={device}
            onRestart={() => frameRef.current?.contentWindow?.location.reload()}
          />
        )}
      </section>
    </div>
  );
}

export function startStudio(): void {
  mountRoot('root', Studio);
}
