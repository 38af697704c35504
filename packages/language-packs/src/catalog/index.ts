export type { PackManifestEntry } from './manifest';
export {
  getPackPath,
  PACK_DIRECTORY,
  readCompressedPack,
  readPackBytes,
  readPackManifest,
} from './pack-files';
