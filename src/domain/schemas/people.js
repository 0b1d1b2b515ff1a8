import { z } from "zod";
import { LIMITS } from "../../constants/limits.js";
import { ROLES } from "../access.js";
import { idField, requiredText, setOf, textField } from "./fields.js";

const LOGO_ADDRESS = /^(https?:\/\/\S+|\/files\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/i;

export const userSchema = z
  .object({
    email: requiredText(LIMITS.email)
      .toLowerCase()
      .regex(z.regexes.unicodeEmail, "Must be an email address"),
    displayName: requiredText(LIMITS.personName),
    role: z.enum(ROLES),
    locationIds: setOf(idField, LIMITS.locations),
    active: z.boolean().default(true),
  })
  .refine(({ role, locationIds }) => role === "admin" || locationIds.length > 0, {
    path: ["locationIds"],
    message: "Choose at least one location",
    params: { reason: "chooseOne" },
  });

export const locationSchema = z.object({
  name: requiredText(LIMITS.locationName),
  color: z
    .string()
    .trim()
    .regex(/^#[\dA-Fa-f]{6}$/, "Must be a color such as #1864AB"),
  logoUrl: textField(LIMITS.url)
    .regex(LOGO_ADDRESS, "Must be a web address, or /files/ and the id of an uploaded logo")
    .nullable()
    .default(null),
});
