import { WHITE } from '@keyloom/contracts/theme';
import createQrCode from 'qrcode-generator';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_COLORS, RADIUS } from '@/shared/ui/tokens';

const SIZE = 196;
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

function traceModules(text: string): { path: string; sideLength: number } {
  const code = createQrCode(0, 'M');
  code.addData(text);
  code.make();
  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (code.isDark(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, sideLength: moduleCount + 2 * QUIET_ZONE };
}

/** Dark on white in both colour schemes, since some scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { path, sideLength } = useMemo(() => traceModules(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={path} fill={LIGHT_COLORS.hero} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', backgroundColor: WHITE, borderRadius: RADIUS.medium, overflow: 'hidden' },
});
