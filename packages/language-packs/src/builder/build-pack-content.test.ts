import { expect, test } from 'vitest';
import { createDistribution, createInputs } from '../test-support/create-inputs';
import { buildPackContent } from './build-pack-content';

test("the reference text's jargon is not predicted", () => {
  const frequencies = createDistribution({ select: 0.3, the: 0.4, day: 0.3, node: 1e-5 });
  const inputs = createInputs({ frequencies, referenceText: 'Select the node. Select the day.' });

  const { ngrams } = buildPackContent(inputs);

  expect(ngrams.flatMap(({ successors }) => successors.map(([text]) => text))).not.toContain('node');
});
