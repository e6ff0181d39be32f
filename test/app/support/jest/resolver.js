const resolveForPhone = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// The preset's ScrollView mock loses its statics when wrapped, so lists use it plain as well.
const USES_PLAIN_COMPONENTS =
  /node_modules[\\/](@?react-native|react-native-css|jest-expo)([\\/]|$)/;

// As in Metro, "react-native" means the components that take class names, also inside libraries.
module.exports = (request, options) => {
  const isStyled = request === "react-native" && !USES_PLAIN_COMPONENTS.test(options.basedir);
  return resolveWorklets(isStyled ? "react-native-css/components" : request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveForPhone(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
};
