import type { CatalogueItem, CatalogueItemType } from '@keyloom/contracts/expressions';

import type { AvatarGif } from '@/storage/models/avatar-gif';

import type { ArtKind } from './art/art-data';

export type EmojiExpression = {
  type: 'emoji';
  label: string;
  /** What is inserted, with its skin tone. */
  text: string;
  baseText: string;
  /** How many people take a skin tone that the device can draw. */
  personCount: 0 | 1 | 2;
  pairVariants?: readonly string[];
};

export type ArtExpression = {
  type: 'art';
  label: string;
  text: string;
  kind: ArtKind;
  /** A picture's width in emoji. */
  columnCount?: number;
};

export type CatalogueExpression = { type: CatalogueItemType; label: string; item: CatalogueItem };
export type AvatarExpression = { type: 'avatar'; label: string; gif: AvatarGif };

export type TextExpression = EmojiExpression | ArtExpression;
export type ImageExpression = CatalogueExpression | AvatarExpression;
/** Anything that the user can pick. `label` is read out by screen readers. */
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

/** The label as a heading. */
export function getExpressionName({ label }: Expression): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}
