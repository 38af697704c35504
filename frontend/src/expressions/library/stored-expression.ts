import { catalogueItemSchema } from '@keyloom/contracts/expressions';
import { z } from 'zod';

import type { ExpressionKey } from '@/storage/database/expression-repository';
import type { AvatarGif } from '@/storage/models/avatar-gif';

import type { DeviceContent } from '../device-content';
import {
  createAvatarExpression,
  createCatalogueExpression,
  isTextExpression,
  type Expression,
} from '../expression';

const storedItemSchema = z.object({ formatVersion: z.literal(1), item: catalogueItemSchema });

export function encodeExpression(expression: Expression): ExpressionKey {
  const { type } = expression;
  if (isTextExpression(expression)) return { type, value: expression.text };
  if (expression.type === 'avatar') return { type, value: expression.gif.id };
  return { type, value: JSON.stringify({ formatVersion: 1, item: expression.item }) };
}

function decodeCatalogueExpression(json: string): Expression | undefined {
  try {
    return createCatalogueExpression(storedItemSchema.parse(JSON.parse(json)).item);
  } catch {
    return undefined;
  }
}

/** Returns undefined for a deleted avatar GIF, and for a value that this device or release cannot show. */
export function decodeExpression(
  { type, value }: ExpressionKey,
  content: DeviceContent,
  avatarGifs: readonly AvatarGif[],
): Expression | undefined {
  if (type === 'emoji') return content.getEmoji().findEmoji(value);
  if (type === 'art') return content.getArt().findArt(value);
  if (type !== 'avatar') return decodeCatalogueExpression(value);
  const gif = avatarGifs.find(({ id }) => id === value);
  return gif && createAvatarExpression(gif);
}
