const path = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro compiles each exported constant and re-export to a getter, which the decoders would call in their inner
      // loops. Babel compiles them to plain properties. This requires that the engine has no import cycle.
      test: (filename) => filename?.startsWith(path.resolve(__dirname, '../packages/engine')),
      presets: [['babel-preset-expo', { disableImportExportTransform: false }]],
      assumptions: { constantReexports: true },
    },
  ],
};
