module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/dev/production'],
  testEnvironment: 'node',
  // Each test file runs a whole stack.
  maxWorkers: 1,
  testTimeout: 180_000,
};
