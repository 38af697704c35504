import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppRoot } from '@/root/app-root';
import type { AppServices } from '@/services';

import { DemoChat } from '../chat/demo-chat';

type ForegroundAppProps = { device: SimulatedDevice; services: AppServices; direction: 'ltr' | 'rtl' };

/** Keyloom keeps running while the demo chat is in front of it. */
export function ForegroundApp({ device, services, direction }: ForegroundAppProps): ReactElement {
  const isChatOpen = useStore(device.state, (state) => state.foregroundApp === 'chat');
  const acceptsImages = useStore(device.state, (state) => state.acceptsImages);
  // React Native's types lack `dir`, from which react-native-web resolves start and end.
  const directionProps = { dir: direction };
  return (
    <>
      <View {...directionProps} style={[styles.window, isChatOpen && styles.hidden]}>
        <AppRoot services={services} />
      </View>
      {isChatOpen && (
        <DemoChat
          acceptsImages={acceptsImages}
          onClose={() => device.state.setState({ foregroundApp: 'keyloom' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  hidden: { display: 'none' },
});
