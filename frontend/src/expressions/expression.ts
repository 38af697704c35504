import type { CatalogueItem, CatalogueItemType } from '@keyloom/contracts/expressions';

import type { AvatarGif } from '@/storage/models/avatar-gif';

import type { ArtKind } from './art/art-data';
import type { EmojiExpression } from './emoji/emoji-data';

export type { EmojiExpression };

export type ArtExpression = {
  type: 'art';
  label: string;
  text: string;
  kind: ArtKind;
  /** What a picture or a face means. */
  emoji?: string;
  /** A picture's width in emoji. */
  columnCount?: number;
};

export type CatalogueExpression = { type: CatalogueItemType; label: string; item: CatalogueItem };
export type AvatarExpression = { type: 'avatar'; label: string; gif: AvatarGif };

export type TextExpression = EmojiExpression | ArtExpression;
export type ImageExpression = CatalogueExpression | AvatarExpression;
/** Anything that the user can pick. `label` describes it in words. */
export type Expression = TextExpression | ImageExpression;

export function isTextExpression(expression: Expression): expression is TextExpression {
  return 'text' in expression;
}

/** Equal for two values that send the same content. */
export function getExpressionId(expression: Expression): string {
  if (isTextExpression(expression)) return `${expression.type}:${expression.text}`;
  return `${expression.type}:${expression.type === 'avatar' ? expression.gif.id : expression.item.id}`;
}

export function createCatalogueExpression(item: CatalogueItem): CatalogueExpression {
  return { type: item.type, label: item.altText, item };
}

export function createAvatarExpression(gif: AvatarGif): AvatarExpression {
  return { type: 'avatar', label: gif.description, gif };
}
