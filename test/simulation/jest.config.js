const [toolsProject] = require('../../jest.config').projects;

module.exports = {
  ...toolsProject,
  displayName: 'simulation',
  rootDir: '../..',
  roots: ['<rootDir>/test/simulation'],
  testMatch: ['**/*.test.js'],
  testTimeout: 180000,
};
