import type { RootStack } from '@/navigation/root-stack';

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  interface RootNavigator extends RootStackType {}
}
