import { z } from "zod";
import { currentPasswordField, newPasswordField } from "./auth";
import { defineEndpoint } from "./core/endpoint";

export const accountEndpoints = {
  changePassword: defineEndpoint({
    summary: "Change the caller's password and revoke their other sessions",
    method: "POST",
    path: "/account/password",
    permission: "account:use",
    entities: [],
    body: z.object({ currentPassword: currentPasswordField, password: newPasswordField }),
    response: z.null(),
  }),
};
