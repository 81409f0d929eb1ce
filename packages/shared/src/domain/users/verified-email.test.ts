import { expect, it } from "vitest";
import { getVerifiedEmail } from "./verified-email";

const google = { iss: "https://accounts.google.com", email: "Ana@costa.example", email_verified: true };
const entra = { iss: "https://login.microsoftonline.com/tenant/v2.0", email: "ana@costa.example" };

it.each([
  ["a Workspace account", { ...google, hd: "costa.example" }, "ana@costa.example"],
  ["a Gmail account", { ...google, email: "ana@gmail.com" }, "ana@gmail.com"],
  ["a Google account with a third-party address", google, null],
  ["an Entra account in a verified domain", { ...entra, xms_edov: true }, "ana@costa.example"],
  ["an Entra account without xms_edov", entra, null],
  ["an unverified address", { ...entra, email_verified: false }, null],
  ["a verification claim that is a string", { ...entra, email_verified: "false" }, null],
  ["a non-ASCII address", { ...entra, email: "\u212Aim@costa.example", xms_edov: true }, null],
])("handles %s", (_, claims, expected) => {
  expect(getVerifiedEmail(claims)).toBe(expected);
});
