import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { FRONTEND_DIRECTORY } from './expo-command';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift', '.ts': Lang.TypeScript };

/** Paths of the Kotlin and Swift files, relative to the frontend directory. */
export function listNativeSources(): string[] {
  return ['modules', 'targets']
    .flatMap((directory) =>
      readdirSync(path.join(FRONTEND_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
        (name) => path.join(directory, name),
      ),
    )
    .filter((filePath) => /\.(kt|swift)$/.test(filePath) && !filePath.split(path.sep).includes('build'));
}

export function readSource(filePath: string): string {
  return readFileSync(path.join(FRONTEND_DIRECTORY, filePath), 'utf8');
}

export function parseSource(filePath: string, source = readSource(filePath)): SgNode {
  return parse(LANGUAGES[path.extname(filePath)], source).root();
}

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty one.
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

/** Returns `path:line` for each error. It checks the grammar only, and no names or types. */
export function findSyntaxErrors(filePath: string, source = readSource(filePath)): string[] {
  return findErrorNodes(parseSource(filePath, source)).map(
    (node) => `${filePath}:${node.range().start.line + 1}`,
  );
}
