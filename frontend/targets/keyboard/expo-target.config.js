const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'keyboard',
  // The Podfile finds the target by the name of this directory.
  name: 'keyboard',
  displayName: config.name,
  bundleIdentifier: '.keyboard',
  deploymentTarget: '16.4',
  exportJs: true,
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
