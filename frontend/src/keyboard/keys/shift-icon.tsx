import type { ShiftState } from '@keyloom/engine/session';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const ARROW_PATH = 'M12 4 3.8 12.8h4.7V19h7v-6.2h4.7Z';
const ARROW_HEAD_PATH = 'M12 4 3.8 12.8h16.4Z';
const LOCKED_PATH = 'M12 2.8 3.8 11.6h4.7V16h7v-4.4h4.7ZM8.5 20h7v1h-7Z';

/** The filled part of the icon in each state. The icon font has no such set of four. */
const FILL_PATHS: Record<ShiftState, string | undefined> = {
  off: undefined,
  automatic: ARROW_HEAD_PATH,
  manual: ARROW_PATH,
  locked: LOCKED_PATH,
};

type ShiftIconProps = { shift: ShiftState; color: string; size: number };

export function ShiftIcon({ shift, color, size }: ShiftIconProps): ReactElement {
  const outlinePath = shift === 'locked' ? LOCKED_PATH : ARROW_PATH;
  const fillPath = FILL_PATHS[shift];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {fillPath && <Path d={fillPath} fill={color} />}
      <Path d={outlinePath} fill="none" stroke={color} strokeWidth={1.9} strokeLinejoin="round" />
    </Svg>
  );
}
