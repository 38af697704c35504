import { memo } from 'react';

import { SceneView } from '@/animation/scene/scene-view';

import type { AvatarParts } from './artwork/avatar-parts';
import { drawPortrait, type Crop } from './artwork/avatar-scenes';

type PortraitProps = AvatarParts & { crop: Crop; size: number };

/** The parts are separate props, so that an unchanged avatar is not drawn again. */
export const Portrait = memo(function Portrait({ crop, size, ...parts }: PortraitProps) {
  return <SceneView scene={drawPortrait(parts, crop)} size={size} />;
});
