const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'tools'),
  displayName: 'printer',
  rootDir: '../..',
  roots: ['<rootDir>/test/printer'],
  testMatch: ['**/*.test.js'],
  testTimeout,
};
