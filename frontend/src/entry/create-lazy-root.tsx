import { type ComponentType, lazy, Suspense } from 'react';

/** Defers the evaluation of a root's modules until the root is mounted. */
export function createLazyRoot(loadRoot: () => Promise<ComponentType>): ComponentType {
  const Root = lazy(async () => ({ default: await loadRoot() }));
  return function LazyRoot() {
    return (
      <Suspense>
        <Root />
      </Suspense>
    );
  };
}
