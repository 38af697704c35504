import { countDistinct, listFrames, listTexts } from '../test-support/scene-queries';
import { createMessageAnimation, layOutMessage, MESSAGE_EFFECT_IDS } from './message-effects';

describe.each(MESSAGE_EFFECT_IDS)('%s', (effectId) => {
  const frames = listFrames(createMessageAnimation(layOutMessage('صباح الخير'), effectId));

  test('moves', () => {
    expect(countDistinct(frames)).toBeGreaterThan(8);
  });

  test('shows whole words in its first frame', () => {
    expect(new Set(listTexts(frames[0]))).toEqual(new Set(['صباح', 'الخير']));
  });
});

test('the typewriter never splits an emoji sequence', () => {
  const frames = listFrames(createMessageAnimation(layOutMessage('👩🏽‍🚀'), 'typewriter'));

  expect(new Set(frames.flatMap(listTexts))).toEqual(new Set(['👩🏽‍🚀']));
});
