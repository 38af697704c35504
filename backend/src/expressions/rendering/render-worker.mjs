// A worker thread does not inherit the TypeScript loader of its parent.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./render-media.ts', import.meta.url)).renderMedia;
