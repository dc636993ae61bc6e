module.exports = {
  displayName: 'model',
  rootDir: '../..',
  roots: ['<rootDir>/test/model'],
  testMatch: ['**/*.model.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};
