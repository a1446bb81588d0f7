const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/app'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/app/setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60000 };
