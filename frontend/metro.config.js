const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const ENGINE_DIRECTORY = path.resolve(__dirname, '../packages/engine/src');

function listEngineFiles() {
  return readdirSync(ENGINE_DIRECTORY, { recursive: true }).map((file) => path.join(ENGINE_DIRECTORY, file));
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('gz');
// Evaluates a module at its first use, so that the keyboard starts without the panels and libraries it may never need.
// The engine is exempt: every use of an import would call `require`, also in the decoders' inner loops.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(listEngineFiles().map((file) => [file, true])) },
  },
});

module.exports = config;
