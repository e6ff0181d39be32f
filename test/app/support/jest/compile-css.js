const { readFileSync } = require("node:fs");
const tailwind = require("@tailwindcss/postcss");
const postcss = require("postcss");
const { compile } = require("react-native-css/compiler");

const from = process.argv[2];

void postcss([tailwind({ optimize: true })])
  .process(readFileSync(from, "utf8"), { from })
  .then(({ css }) => process.stdout.write(JSON.stringify(compile(css, {}).stylesheet())));
