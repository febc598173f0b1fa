const [iosProject] = require('../../jest.config').projects;

module.exports = {
  ...iosProject,
  displayName: 'imap',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/imap/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 60000,
};
