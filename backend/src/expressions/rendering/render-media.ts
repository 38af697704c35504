import type { RenderTask } from './design';
import { renderGif } from './render-gif';
import { renderSticker } from './render-sticker';

export function renderMedia({ design, variant }: RenderTask): Promise<Buffer> {
  return design.type === 'gif' ? renderGif(design, variant) : renderSticker(design, variant);
}
