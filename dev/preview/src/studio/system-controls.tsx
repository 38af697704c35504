import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import type { SystemState } from '@keyloom/stand-ins/system-state';
import { clear } from 'idb-keyval';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { APP_RESOURCES } from '@/i18n/app-resources';

const SWITCH_LABELS = {
  isOnline: 'Online',
  isKeyboardEnabled: 'Keyboard enabled',
  isKeyboardSelected: 'Keyboard selected',
  hasFullAccess: 'Full Access (iOS)',
  acceptsImages: 'Chat accepts images',
  isStorageFull: 'Storage full',
};
const TEXT_SIZES = ['85%', '100%', '130%', '160%', '200%'];
const VISIBLE_CALL_COUNT = 6;

type SystemControlsProps = { device: SimulatedDevice; onRestart: () => void };

export function SystemControls({ device, onRestart }: SystemControlsProps): ReactElement {
  const state = useStore(device.state);
  const calls = useStore(device.calls).filter(({ name }) => name !== 'playKeyFeedback');
  const { setState } = device.state;

  function restartWith(changes: Partial<SystemState>): void {
    setState(changes);
    onRestart();
  }

  return (
    <>
      <Choice
        label="Open app"
        options={['keyloom', 'chat']}
        value={state.foregroundApp}
        onChange={(foregroundApp) => setState({ foregroundApp })}
      />
      <Choice
        label="Platform"
        options={['android', 'ios']}
        value={state.platform}
        onChange={(platform) => restartWith({ platform })}
      />
      <Choice
        label="Language"
        options={Object.keys(APP_RESOURCES)}
        value={state.locales[0].split('-')[0]}
        onChange={(locale) => restartWith({ locales: [locale] })}
      />
      <Choice
        label="Text size"
        options={TEXT_SIZES}
        value={`${Math.round(100 * state.fontScale)}%`}
        onChange={(textSize) => setState({ fontScale: parseInt(textSize, 10) / 100 })}
      />
      <Choice
        label="Permission prompts"
        options={['grant', 'deny']}
        value={state.permissionAnswer}
        onChange={(permissionAnswer) => setState({ permissionAnswer, grantedPermissions: [] })}
      />
      {(Object.keys(SWITCH_LABELS) as (keyof typeof SWITCH_LABELS)[]).map((name) => (
        <label key={name}>
          {SWITCH_LABELS[name]}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={(event) => setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
      <button onClick={onRestart}>Restart phone</button>
      <button onClick={() => clear().then(onRestart)}>Erase all data</button>
      <h2>System calls</h2>
      {calls.slice(-VISIBLE_CALL_COUNT).map(({ name, value }, index) => (
        <code key={index}>
          {name} {value}
        </code>
      ))}
    </>
  );
}

type ChoiceProps<Value> = { label: string; options: Value[]; value: Value; onChange: (value: Value) => void };

function Choice<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
