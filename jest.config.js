const aliases = { "^@/assets/(.*)$": "<rootDir>/assets/$1", "^@/(.*)$": "<rootDir>/src/$1" };

const inNode = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { "\\.ts$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  moduleNameMapper: aliases,
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  setupFiles: ["<rootDir>/test/support/seed.ts"],
});

const PHONE_TOOLS = `${__dirname}/test/app/support/jest`;

function onPhone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = (caller, options = {}) => [
    "babel-jest",
    {
      presets: [["babel-preset-expo", options]],
      inputSourceMap: false,
      plugins: [`${PHONE_TOOLS}/lazy-imports.js`],
      caller: { name: "metro", bundler: "jest", platform, ...caller },
    },
  ];
  return {
    displayName: platform,
    testMatch: [`<rootDir>/test/app/*.test?(.${platform}).ts`],
    haste: preset.haste,
    testEnvironment: preset.testEnvironment,
    resolver: `${PHONE_TOOLS}/resolver.js`,
    moduleNameMapper: {
      ...aliases,
      // Metro takes this library's source, where Babel can still find its worklets.
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    transform: {
      "/node_modules/.+\\.[jt]sx?$": babel({ isNodeModule: true }, { lazyImports: true }),
      "/test/.+\\.tsx?$": babel(),
      "\\.tsx?$": babel({ supportsReactCompiler: true }),
      "\\.css$": `${PHONE_TOOLS}/css-transform.js`,
      "\\.(catalogue|png|ttf|xml)$": `${PHONE_TOOLS}/asset-transform.js`,
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace(".pnpm", "nativewind")),
      // Compiled already.
      "/node_modules/(expo-router/build|.+/commonjs)/",
    ],
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    inNode("core"),
    inNode("server"),
    inNode("services"),
    onPhone("ios"),
    onPhone("android"),
  ],
};
