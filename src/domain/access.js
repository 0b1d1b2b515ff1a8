export const ROLES = ["cook", "manager", "admin"];

/** Each role can do all that the ones before it can. */
export function hasRole(user, role) {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(role);
}

export function worksAt(user, locationId) {
  return user.locationIds.includes(locationId);
}

export function isVisibleAt(recipe, locationId) {
  return recipe.active && (recipe.locationId === null || recipe.locationId === locationId);
}
