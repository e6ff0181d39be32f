import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

/** iOS would keep each reference lookup, with its barcode, after the history is cleared. */
const withoutHttpCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = CodeGenerator.mergeContents({
      tag: "hakika-http-cache",
      src: mod.modResults.contents,
      newSrc: "    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    });
    mod.modResults.contents = contents;
    return mod;
  });

export default withoutHttpCache;
