export const DEFAULT_PORT_BASE = 4100;

export type Ports = Record<'api' | 'inbox' | 'smtp' | 'metro' | 'preview', number>;

export function getPorts(portBase: number): Ports {
  return {
    api: portBase,
    inbox: portBase + 1,
    smtp: portBase + 2,
    metro: portBase + 3,
    preview: portBase + 4,
  };
}
