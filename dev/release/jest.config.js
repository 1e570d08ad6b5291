module.exports = { testEnvironment: 'node', transform: {}, testTimeout: 600_000 };
