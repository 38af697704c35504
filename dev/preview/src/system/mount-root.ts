import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

export function mountRoot(elementId: string, Root: ComponentType): void {
  AppRegistry.registerComponent(elementId, () => Root);
  AppRegistry.runApplication(elementId, { rootTag: document.getElementById(elementId) });
}
