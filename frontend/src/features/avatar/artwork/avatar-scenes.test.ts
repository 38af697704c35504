import { limitText } from '@/animation/scene/text-limit';
import { countDistinct, listFrames, listTexts } from '@/animation/test-support/scene-queries';
import { APP_RESOURCES } from '@/i18n/app-resources';

import { avatarPartsSchema, DEFAULT_PARTS, type PartName } from './avatar-parts';
import { createAvatarAnimation, drawPortrait, MAX_CAPTION_LENGTH, MOVE_IDS } from './avatar-scenes';
import { GESTURE_MOVES } from './gesture-moves';
import { MOOD_MOVES } from './mood-moves';
import { createRandomParts, PART_OPTIONS } from './part-options';

const MOVES = { ...GESTURE_MOVES, ...MOOD_MOVES };

test('the picker lists every move once', () => {
  expect([...MOVE_IDS].sort()).toEqual(Object.keys(MOVES).sort());
});

test.each(MOVE_IDS)('%s moves the avatar itself', (moveId) => {
  const poses = [0, 0.15, 0.3, 0.65].map((phase) => MOVES[moveId].getPose(phase));

  expect(countDistinct(poses)).toBeGreaterThan(1);
});

test.each(MOVE_IDS)('%s has a value for every attribute', (moveId) => {
  const frames = listFrames(createAvatarAnimation(DEFAULT_PARTS, moveId, 'Hi'));

  expect(JSON.stringify(frames)).not.toMatch(/NaN|null|undefined/);
});

test.each(Object.keys(PART_OPTIONS) as PartName[])('each %s option changes the drawing', (part) => {
  const parts = { ...DEFAULT_PARTS, hair: 'cap', accessory: 'square' };

  const portraits = PART_OPTIONS[part].map((option) =>
    drawPortrait({ ...parts, [part]: option }, 'portrait'),
  );

  expect(countDistinct(portraits)).toBe(PART_OPTIONS[part].length);
});

test('an empty caption draws no text', () => {
  expect(listTexts(createAvatarAnimation(DEFAULT_PARTS, 'wave', '')(0))).toEqual([]);
});

test('sunglasses come off for a mood', () => {
  const drawCrying = (accessory: string) =>
    createAvatarAnimation({ ...DEFAULT_PARTS, accessory }, 'cry', '')(0);

  expect(drawCrying('shades')).toEqual(drawCrying('none'));
});

test.each([0, 0.5, 0.999])('a shuffle at random value %d can be stored', (value) => {
  expect(avatarPartsSchema.safeParse(createRandomParts(() => value)).error).toBeUndefined();
});

test.each(Object.entries(APP_RESOURCES))('the suggested captions in %s fit the limit', (_, { avatar }) => {
  const captions = Object.values(avatar.moves).map(({ caption }) => caption);

  expect(captions.filter((caption) => limitText(caption, MAX_CAPTION_LENGTH).isTooLong)).toEqual([]);
});
