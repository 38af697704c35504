// The operator's command for the GIF and sticker catalogue in the database at DATABASE_URL.
import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { parseArgs } from 'node:util';

import { createDatabase } from '../../database/database';
import { applyMigrations } from '../../database/migrations';
import type { ExpressionRepository } from '../expression-repository';
import { importGif } from '../import-gif';
import { PostgresExpressionRepository } from '../postgres-expression-repository';
import { listAllImages, prerenderImages } from '../prerender';
import { createWorkerRenderer } from '../rendering/worker-renderer';

const USAGE = `Usage: npm run expressions -- <command>
  import --tags <tag,tag> [--title <text>] <file.gif>...   add GIFs; the title defaults to the file name
  list                                                     list the imported GIFs
  remove <id>...                                           delete imported GIFs
  render                                                   render every built-in image that is not cached`;
const RENDER_BATCH_SIZE = 50;

interface CommandArguments {
  operands: string[];
  tags?: string;
  title?: string;
}

type Command = (repository: ExpressionRepository, commandArguments: CommandArguments) => Promise<void>;

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const importFiles: Command = async (repository, { operands, tags, title }) => {
  if (!tags || operands.length === 0) throw new Error(`import needs --tags and a file.\n${USAGE}`);
  for (const filePath of operands) {
    try {
      const gif = await importGif(repository, await readFile(filePath), {
        title: title ?? parse(filePath).name.replace(/[-_]+/g, ' '),
        tags: tags.split(',').filter((tag) => tag.trim()),
      });
      console.log(`${gif.id}\t${filePath}`);
    } catch (error) {
      reportFailure(`${filePath} was not imported: ${(error as Error).message}`);
    }
  }
};

const listImports: Command = async (repository) => {
  for (const { id, title, tags } of await repository.listImportedGifs()) {
    console.log(`${id}\t${title}\t${tags.join(',')}`);
  }
};

const removeImports: Command = async (repository, { operands }) => {
  if (operands.length === 0) throw new Error(`remove needs an id.\n${USAGE}`);
  for (const id of operands) {
    if (await repository.deleteImportedGif(id)) console.log(`Removed ${id}`);
    else reportFailure(`No imported GIF has the id "${id}".`);
  }
};

const renderBuiltInImages: Command = async (repository) => {
  const renderer = createWorkerRenderer();
  const images = listAllImages();
  try {
    for (let index = 0; index < images.length; index += RENDER_BATCH_SIZE) {
      const batch = images.slice(index, index + RENDER_BATCH_SIZE);
      await prerenderImages(repository, renderer, batch);
      console.log(`${index + batch.length} of ${images.length} images are cached.`);
    }
  } finally {
    await renderer.close();
  }
};

const COMMANDS = new Map([
  ['import', importFiles],
  ['list', listImports],
  ['remove', removeImports],
  ['render', renderBuiltInImages],
]);

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { tags: { type: 'string' }, title: { type: 'string' } },
  });
  const [commandName, ...operands] = positionals;
  const command = COMMANDS.get(commandName);
  if (!command) throw new Error(USAGE);
  if (!process.env.DATABASE_URL)
    throw new Error('DATABASE_URL must be the address of the PostgreSQL database.');

  const database = createDatabase(process.env.DATABASE_URL);
  try {
    await applyMigrations(database);
    await command(new PostgresExpressionRepository(database), { ...values, operands });
  } finally {
    await database.destroy();
  }
}

await runCommand().catch((error: Error & { code?: string }) =>
  reportFailure(error.message || `${error.code}`),
);
