const { execFileSync } = require("node:child_process");
const { createHash } = require("node:crypto");

const compiled = new Map();

// PostCSS is asynchronous and Jest's transforms are not, so it runs in a process of its own.
function compile(path) {
  if (!compiled.has(path))
    compiled.set(path, execFileSync(process.execPath, [require.resolve("./compile-css"), path]));
  return compiled.get(path);
}

module.exports = {
  // The output depends on every class name in the app, not only on the stylesheet's own text.
  getCacheKey: (_css, path) => createHash("sha256").update(compile(path)).digest("hex"),
  process: (_css, path) => ({
    code: `require("react-native-css/native-internal").StyleCollection.inject(${compile(path)})`,
  }),
};
