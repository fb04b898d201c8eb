const { availableParallelism } = require('node:os');
const { join } = require('node:path');

// Leaves Node's fetch in place, so that the app really talks to the stand-in server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SOURCE = '\\.[jt]sx?$';
const shippedAsModules = '@reduxjs|immer|react-redux|@shopify/flash-list|@gorhom';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babel] = preset.transform[SOURCE];
  return {
    ...preset,
    roots: ['<rootDir>/screens'],
    transform: {
      ...preset.transform,
      [SOURCE]: [transformer, { ...babel, configFile: join(__dirname, '../app/babel.config.js') }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${shippedAsModules}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/screens/support/setup.cjs'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: Math.min(3, availableParallelism()),
};
