// Writes the Expression Panel's on-device data: `npm run expressions:generate`.
import { writeFileSync } from 'node:fs';

import { createArtData, createArtIndex } from './art-data';
import { createEmojiData, createEmojiIndex } from './emoji-data';

const OUTPUTS = {
  'emoji/emoji.generated.json': createEmojiData(),
  'emoji/emoji-index.generated.json': createEmojiIndex(),
  'art/art.generated.json': createArtData(),
  'art/art-index.generated.json': createArtIndex(),
};

for (const [fileName, data] of Object.entries(OUTPUTS)) {
  const json = `${JSON.stringify(data)}\n`;
  writeFileSync(new URL(`../../src/expressions/${fileName}`, import.meta.url), json);
  console.log(`${fileName}: ${Math.round(Buffer.byteLength(json) / 1024)} KB`);
}
