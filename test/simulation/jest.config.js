const [toolsProject] = require('../../jest.config').projects;

module.exports = {
  ...toolsProject,
  displayName: 'simulation',
  rootDir: '../..',
  roots: ['<rootDir>/test/simulation'],
  testMatch: ['**/*.test.js'],
  // The restore test replaces the database that every test uses.
  maxWorkers: 1,
  testTimeout: 180000,
};
