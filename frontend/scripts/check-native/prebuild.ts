import { cpSync } from 'node:fs';
import path from 'node:path';

import { FRONTEND_DIRECTORY, OUTPUT_DIRECTORY, runExpo } from './expo-command';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'permission-prompts.json',
  'assets',
  'modules',
  'targets',
];

/** Runs on a copy, so that a developer's own android/ and ios/ stay untouched. Returns the copy's directory. */
export function generateNativeProjects(): string {
  const projectDirectory = path.join(OUTPUT_DIRECTORY, 'project');
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(FRONTEND_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  runExpo('cli', ['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}
