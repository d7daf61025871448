/** Returns the Jest project of a Node workspace. `esmPackages` are compiled to CommonJS. */
exports.createNodeProject = (displayName, esmPackages) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  transform: {'\\.(ts|m?js)$': '@swc/jest'},
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')})/)`],
});
