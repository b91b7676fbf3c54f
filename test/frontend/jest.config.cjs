const path = require('node:path');

/** Packages that publish ES modules, Flow or TypeScript, by name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'country-to-currency',
];

function defineProject(platform, testDirectories) {
  const defineTransform = (caller) => [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform, ...caller } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: path.resolve(__dirname, '../..'),
    roots: testDirectories.map((directory) => path.join(__dirname, directory)),
    setupFilesAfterEnv: [path.join(__dirname, 'support/setup.ts')],
    transform: {
      // The app's code runs through the React Compiler, as it does in a build.
      '(?<!/test)/frontend/(app|src)/.+\\.tsx?$': defineTransform({ supportsReactCompiler: true }),
      '\\.[jt]sx?$': defineTransform(),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The rules contain no platform code, so one project runs them.
  projects: [
    defineProject('ios', ['adapters', 'flows', 'rules']),
    defineProject('android', ['adapters', 'flows']),
  ],
  globalSetup: './support/start-server.cjs',
  globalTeardown: './support/stop-server.cjs',
  maxWorkers: 2,
  testTimeout: 120_000,
};
