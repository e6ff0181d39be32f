const aliases = { "^@/assets/(.*)$": "<rootDir>/assets/$1", "^@/(.*)$": "<rootDir>/src/$1" };

const inNode = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { "\\.ts$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  moduleNameMapper: aliases,
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  setupFiles: ["<rootDir>/test/support/seed.ts"],
});

module.exports = {
  testTimeout: 60_000,
  projects: [inNode("core"), inNode("server"), inNode("services")],
};
