/** A panel replaces the strip and the keys, and has exactly their size. */
export type PanelProps = { width: number; height: number };
