import type { ReactNode } from 'react';

export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
