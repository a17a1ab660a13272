const path = require("node:path");
const { getConfig } = require("expo/config");

const { name, slug, version, scheme, web } = getConfig(
  path.dirname(__dirname),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ["web"],
  web: { ...web, favicon: path.join("..", web.favicon) },
};
