import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { extractFirstFrame } from '@/animation/gif/first-frame';
import type { FileStore } from '@/services/file-store';
import { useCommonServices } from '@/services/services-context';
import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';

import type { ImageExpression } from '../expression';
import { getImageUri } from '../image-files';

async function readStillUri(files: FileStore, filePath: string): Promise<string> {
  const gifBytes = await files.readBytes(filePath);
  if (!gifBytes) throw new Error(`filePath "${filePath}" does not exist`);
  return `data:image/gif;base64,${fromByteArray(extractFirstFrame(gifBytes))}`;
}

/**
 * The address of a grid's image, or undefined while it is read. React Native's `Image` cannot pause a GIF, so with
 * reduced motion the image is the GIF's first frame.
 */
export function usePreviewUri(expression: ImageExpression): string | undefined {
  const services = useCommonServices();
  const isStill = useReducedMotion() && expression.type !== 'sticker';
  const filePath = expression.type === 'avatar' ? expression.gif.filePath : '';
  const stillFile = useQuery({
    queryKey: ['still-gif', filePath],
    queryFn: () => readStillUri(services.files, filePath),
    enabled: isStill && filePath !== '',
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });
  const uri = getImageUri(services, expression, 'previewUrl');
  if (!isStill || stillFile.isError) return uri;
  return expression.type === 'avatar' ? stillFile.data : `${uri}?still=true`;
}
