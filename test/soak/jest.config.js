const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'ios'),
  displayName: 'soak',
  rootDir: '../..',
  roots: ['<rootDir>/test/soak'],
  testMatch: ['**/*.test.js'],
  testTimeout: 3600000,
};
