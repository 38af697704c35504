import { createUniqueName } from './theme-copies';

test.each([
  ['Dusk', [], 'Dusk'],
  ['Dusk', ['Dusk'], 'Dusk 2'],
  ['Dusk 2', ['Dusk', 'Dusk 2'], 'Dusk 3'],
  ['🌙'.repeat(30), ['🌙'.repeat(30)], `${'🌙'.repeat(28)} 2`],
])('%j beside %j becomes %j', (name, takenNames, expectedName) => {
  expect(
    createUniqueName(
      name,
      takenNames.map((takenName) => ({ name: takenName })),
    ),
  ).toBe(expectedName);
});
