import englishPackAssetId from '@keyloom/language-packs/packs/en.pack.gz';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { BundledPack } from '../bundled-pack';
import { readFileBytes } from './native-file-store';

export function createBundledPack(): BundledPack {
  const asset = Asset.fromModule(englishPackAssetId);
  if (!asset.hash) throw new Error(`Metro gave the asset ${asset.name} no hash`);
  return {
    code: 'en',
    contentHash: asset.hash,
    async readCompressedBytes() {
      // In a release build this copies the Android resource into the cache, and uses no network.
      const { localUri } = await asset.downloadAsync();
      if (!localUri) throw new Error(`The asset ${asset.name} has no localUri after downloadAsync`);
      return readFileBytes(new File(localUri));
    },
  };
}
