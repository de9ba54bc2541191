const appConfig = require('../../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '../..',
  roots: ['<rootDir>/e2e/faults'],
  setupFilesAfterEnv: [...appConfig.setupFilesAfterEnv, '<rootDir>/e2e/faults/setup.ts'],
};
