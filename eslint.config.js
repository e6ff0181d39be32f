const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescript = require("typescript-eslint");

// Each layer may import only from the layers after it.
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["context"],
  ["services"],
  ["api", "db"],
  ["lib"],
  ["theme"],
  ["utils"],
  ["types"],
].map((folders) => folders.map((folder) => `./src/${folder}`));

const SHIPPED = ["./index.tsx", "./src", "./core", "./server", "./plugins"];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: "./src/api", from: "./src/db" },
  { target: "./src/db", from: "./src/api" },
  {
    target: ["./src/app", "./src/components"],
    from: ["./src/services", "./src/api", "./src/db"],
    message: "Screens reach data through hooks.",
  },
  { target: ["./core", "./server"], from: "./src" },
  { target: ["./core", "./src"], from: "./server" },
  { target: SHIPPED, from: ["./scripts", "./bench"] },
  { target: [...SHIPPED, "./scripts", "./bench"], from: ["./dev", "./test"] },
];

const forbidPackages = (files, regex, message) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "test-results", "expo-env.d.ts"] },
  expo,
  {
    settings: {
      "import/resolver": {
        typescript: { extensions: [".ts", ".tsx", ".native.ts", ".d.ts", ".js", ".json"] },
      },
    },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      // The compiler checks these, and the rules would parse every dependency.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["test/**"],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  forbidPackages(["core/**"], "^(?!\\./|valibot$)", "core is pure and runs on Hermes."),
  forbidPackages(["server/**"], "^(@?expo|@?react)", "The server runs without Expo."),
  forbidPackages(
    ["src/{services,api,db}/**"],
    "^(react|react-native|expo-router)$",
    "No React below the context layer.",
  ),
]);
