import { provisionOrganization } from "../server/accounts/organizations.js";
import { photoFile } from "./support/samples.js";
import { expect, test } from "./support/test.js";

test.use({ entry: "production" });

async function redeem(device, email, code) {
  await device.tap("I have a code");
  await device.fill({ Email: email, "One-time code": code, "New password": "salt fat acid" });
  await device.tap("Set password and sign in");
}

test("from a newly provisioned organization to an invited cook reading a recipe", async ({
  service,
  open,
}) => {
  const admin = { email: "first@example.test", displayName: "Ada Admin" };
  const { code } = await provisionOrganization(service.app.store, {
    name: "New Group",
    locationNames: ["Alder"],
    admin,
  });
  const phone = await open(null, { size: "phone" });
  await redeem(phone, admin.email, code);

  await phone.tap("Manage", "tab");
  await phone.tap("Locations", "tab");
  await phone.tap("Add location");
  await phone.fill({ Name: "Birch" });
  await phone.tap("#FFD43B");
  await phone.attach("Upload logo", await photoFile());
  await phone.sees("Remove logo");
  await phone.tap("Save");

  await phone.tap("Users", "tab");
  await phone.tap("Invite a user");
  await phone.fill({ Name: "Cora Cook", Email: admin.email });
  await phone.tap("Birch", "checkbox");
  await phone.tap("Alder", "checkbox");
  await phone.tap("Create invitation");
  await phone.sees("Another account has this email.");
  await phone.fill({ Email: "Second@Example.test" });
  await phone.tap("Create invitation");
  const invitation = await phone.part("one-time-code").textContent();
  await phone.tap("Done");

  await phone.tap("Recipes", "tab");
  await phone.tap("New recipe");
  await phone.fill({
    Name: "Jalapeño Crema",
    "Shelf life, days": "5",
    "English procedure": "Char.\nBlend.",
  });
  await phone.tap("Paste a list");
  await phone.fill({ "Paste here": "1 1/2 cups sour cream\n2-3 ea jalapeños\nSalt, to taste" });
  await phone.tap("Continue");
  await phone.sees("Milk: sour cream");
  await phone.tap("Milk", "checkbox");
  await phone.attach("Add from library", await photoFile());
  await expect(phone.role("button", "Photo 1")).toBeVisible();
  await phone.saveRecipe();

  const tablet = await open();
  await redeem(tablet, "second@example.test", invitation.toLowerCase());
  await expect(tablet.role("heading", "Birch")).toHaveCSS("color", "rgb(0, 0, 0)");
  await tablet.tap("Recipes", "tab");
  await tablet.search(" JALAPENO ");
  await tablet.part("recipe-card").click();
  await tablet.sees("1½ cups", "2–3 ea", "Milk", "5 days", "Blend.");
  await expect(tablet.role("button", "Spanish")).toHaveCount(0);
  await tablet.tap("Enlarge photo");
  await expect(tablet.role("img", "Photo 1")).toHaveJSProperty("naturalWidth", 800);
});
