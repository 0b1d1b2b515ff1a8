import { randomUUID } from "node:crypto";
import { provisionOrganization } from "../../server/accounts/organizations.js";
import { hueOf } from "../../src/utils/hues.js";
import { apiClient } from "../apiClient.js";
import { LOGINS, PASSWORD } from "../logins.js";
import { textPdf } from "../textPdf.js";
import { liveADay } from "./day.js";
import { drawPicture } from "./pictures.js";
import { sampleRecipes } from "./recipes.js";

const LOGOS = { "Harbor Street": "anchor", "Juniper Room": "evergreen-tree" };

async function enter(app, path, credentials) {
  const { token, user } = await apiClient(app).post(path, { ...credentials, password: PASSWORD });
  return { ...apiClient(app, token), id: user.id };
}

async function saveRecipe(admin, { id, picture, hasPdf, only, ...recipe }, locations) {
  const photo =
    picture &&
    (await admin.upload("photo", await drawPicture(picture, hueOf(recipe.category).fill)));
  const pdf =
    hasPdf &&
    (await admin.upload(
      "pdf",
      await textPdf(`${recipe.name}: build card`, recipe.procedureEn.split("\n")),
    ));
  return admin.put(`/recipes/${id}`, {
    ...recipe,
    version: 0,
    locationId: locations[only]?.id ?? null,
    media: photo ? [{ kind: "photo", fileId: photo.id }] : [],
    pdfFileId: pdf?.id ?? null,
  });
}

/** Fills an empty store with a restaurant group, through the API that the app uses. */
export async function seedSampleKitchen(app) {
  const {
    admin: { email, displayName },
    ...others
  } = LOGINS;
  const { locations } = await provisionOrganization(app.store, {
    name: "Tidewater Hospitality",
    locationNames: Object.keys(LOGOS),
    admin: { email, displayName },
    password: PASSWORD,
  });
  const admin = await enter(app, "/auth/login", { email });

  for (const location of locations) {
    const logo = await admin.upload("logo", await drawPicture(LOGOS[location.name], "#FFFFFF"));
    await admin.put(`/locations/${location.id}`, { ...location, logoUrl: `/files/${logo.id}` });
  }

  const people = { admin };
  for (const [key, { at, ...user }] of Object.entries(others)) {
    const locationIds = at.map((index) => locations[index].id);
    const { code } = await admin.put(`/users/${randomUUID()}`, { ...user, locationIds });
    people[key] = await enter(app, "/auth/redeem", { email: user.email, code });
  }

  const recipes = {};
  for (const recipe of sampleRecipes())
    recipes[recipe.name] = await saveRecipe(admin, recipe, locations);
  await liveADay({ people, recipes, locationId: locations[0].id });
}
