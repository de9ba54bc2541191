const { testTimeout, ...appConfig } = require('../../jest.config');

module.exports = {
  testTimeout,
  projects: ['ios', 'android'].map((platform) => ({
    ...appConfig,
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/../..`,
    roots: [__dirname],
  })),
};
