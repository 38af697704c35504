import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import iconAsset from '../../../assets/icon.png';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      alt=""
      source={iconAsset}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    />
  );
}
