module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/dev/simulation'],
  testEnvironment: 'node',
  testTimeout: 180_000,
};
