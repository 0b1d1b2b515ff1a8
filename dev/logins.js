export const PASSWORD = "mise en place";

// `at` indexes the sample kitchen's locations.
export const LOGINS = {
  admin: { email: "dana@tidewater.test", displayName: "Dana Whitlock", role: "admin", at: [] },
  manager: {
    email: "theo@tidewater.test",
    displayName: "Theo Okafor",
    role: "manager",
    at: [0, 1],
  },
  marisol: { email: "marisol@tidewater.test", displayName: "Marisol Peña", role: "cook", at: [0] },
  luis: { email: "luis@tidewater.test", displayName: "Luis González", role: "cook", at: [0] },
  june: { email: "june@tidewater.test", displayName: "June Park", role: "cook", at: [0, 1] },
  andre: { email: "andre@tidewater.test", displayName: "André Baptiste", role: "cook", at: [1] },
};
