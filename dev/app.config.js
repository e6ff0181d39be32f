const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require("../app.json").expo;

// Icons, plugins and route types belong to the real project one folder up.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ["android", "ios", "web"],
  experiments: { reactCompiler: true },
};
