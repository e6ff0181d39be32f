const { basename, dirname, extname } = require("node:path");

// As in Metro, importing a file registers it and gives its number.
module.exports = {
  process(_contents, path) {
    const asset = {
      __packager_asset: true,
      httpServerLocation: dirname(path),
      name: basename(path, extname(path)),
      type: extname(path).slice(1),
      hash: path,
      scales: [1],
    };
    const registry = JSON.stringify("@react-native/assets-registry/registry");
    return {
      code: `module.exports = require(${registry}).registerAsset(${JSON.stringify(asset)})`,
    };
  },
};
