const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

/** The app and its dev entry are bundled alike. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("wasm", "catalogue");
  // Modules run on first use, so a launch pays only for Home.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // An export has these written into it, and Metro's cache would bring back their old values.
  if (process.env.NODE_ENV === "production") {
    config.cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_CONTACT_EMAIL}`;
  }
  return withNativewind(config, { disableTypeScriptGeneration: true });
};
