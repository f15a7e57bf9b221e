const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@legendapp",
  "standard-navigation",
  "remend",
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: ["<rootDir>/server/"],
    testMatch: ["<rootDir>/(src|dev|modules)/**/*.test.ts?(x)"],
    testPathIgnorePatterns: ["<rootDir>/src/domain/"],
    setupFiles: ["<rootDir>/src/testing/setupJest.ts"],
    // remend exports only an "import" condition, which Jest does not resolve.
    moduleNameMapper: { "^remend$": "<rootDir>/node_modules/remend/dist/index.js" },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
  };
}

// Code without React or native modules behaves alike on both platforms, so it runs once.
const pureProject = {
  displayName: "pure",
  testEnvironment: "node",
  testMatch: ["<rootDir>/(src/domain|editor|scripts)/**/*.test.ts"],
  modulePathIgnorePatterns: ["<rootDir>/server/"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", isServer: true } }] },
};

module.exports = {
  projects: [pureProject, createPlatformProject("ios"), createPlatformProject("android")],
};
