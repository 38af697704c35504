import { expect, test } from 'vitest';
import { createDistribution } from '../test-support/create-inputs';
import { adaptModel } from './adapt-model';
import { BackoffModel } from './backoff-model';
import { createPairModel } from './pair-model';
import { pruneModel } from './prune-model';
import { createSpeechModel } from './speech-model';

const UNIGRAMS = createDistribution({ you: 0.4, see: 0.3, soon: 0.2, thank: 0.1 });

function createModel(conditionals: Record<string, Record<string, number>>): BackoffModel {
  const entries = Object.entries(conditionals);
  return new BackoffModel(
    UNIGRAMS,
    new Map(entries.map(([history, words]) => [history, createDistribution(words)])),
  );
}

function sumProbabilities(model: BackoffModel, history: string): number {
  return [...UNIGRAMS.keys()].reduce((sum, word) => sum + model.getProbability(history, word), 0);
}

test('the words that a context does not list share its remaining probability', () => {
  const model = createModel({ thank: { you: 0.7 } });

  expect(model.getProbability('thank', 'see')).toBeCloseTo(0.15);
});

test('adapting to a text raises the probability of its trigrams', () => {
  const model = adaptModel(createModel({}), [['see', 'you', 'soon']], 0.5);

  expect(model.getProbability('see you', 'soon')).toBeGreaterThan(model.getProbability('thank you', 'soon'));
});

test('adapting leaves the predictions after other words unchanged', () => {
  const model = adaptModel(createModel({ thank: { you: 0.7 } }), [['see', 'you']], 0.5);

  expect(model.getProbability('thank', 'you')).toBeCloseTo(0.7);
});

test('an adapted context sums to 1', () => {
  const model = adaptModel(createModel({ you: { see: 0.6 } }), [['see', 'you', 'soon']], 0.5);

  expect(sumProbabilities(model, 'see you')).toBeCloseTo(1);
});

test('no n-gram spans an unknown word', () => {
  const model = adaptModel(createModel({}), [['see', 'zorblax', 'soon']], 0.5);

  expect([...model.contexts.keys()]).toEqual(['<s>']);
});

test('a listed pair makes its second word more probable', () => {
  const model = createPairModel([['see', 'soon']], UNIGRAMS);

  expect(model.getProbability('see', 'soon')).toBeGreaterThan(model.getProbability('', 'soon'));
});

test('the speech model gives the probability of a sentence end to the words', () => {
  const conditionals = new Map([['thank', createDistribution({ you: 0.4, '</s>': 0.5 })]]);

  const model = createSpeechModel({ unigrams: UNIGRAMS, conditionals }, UNIGRAMS);

  expect(model.getProbability('thank', 'you')).toBeCloseTo(0.8);
});

test('pruning keeps the bigram that differs most from the unigrams', () => {
  const model = createModel({ thank: { you: 0.9 }, see: { you: 0.41 } });

  expect([...pruneModel(model, { bigramLimit: 1, trigramLimit: 0 }).keys()]).toEqual(['thank']);
});
