import production from "../app.config.js";

const { name, slug, scheme, version, web, experiments } = production;

export default {
  name,
  slug,
  scheme,
  version,
  platforms: ["web", "ios", "android"],
  experiments,
  web: { ...web, favicon: `../${web.favicon}` },
};
