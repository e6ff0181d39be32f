const { createMetroConfig } = require("./scripts/lib/metro-config");

module.exports = createMetroConfig(__dirname);
