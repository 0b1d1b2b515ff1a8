import production from "../app.config.js";

const { name, slug, scheme, version, web } = production;

export default {
  name,
  slug,
  scheme,
  version,
  platforms: ["web", "ios", "android"],
  web: { ...web, favicon: `../${web.favicon}` },
};
