const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'gifenc',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/src/test-support/setup.ts'],
  };
}

// Component tests (.tsx) run under both platform presets; tests without components run once.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('android', ['<rootDir>/{src,modules}/**/*.test.{ts,tsx}']),
    createProject('ios', ['<rootDir>/{src,modules}/**/*.test.tsx']),
  ],
};
