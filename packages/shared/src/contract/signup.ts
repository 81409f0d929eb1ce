import { cookieShape, publicPost, sessionSchema } from "./auth";
import { newCompanySchema } from "./company";
import { defineEndpoint } from "./core/endpoint";

export const signupEndpoints = {
  create: defineEndpoint({
    ...publicPost,
    summary: "Create a company with its first admin and sign in, where SIGNUP_ENABLED is on",
    path: "/auth/signup",
    body: newCompanySchema.required({ adminName: true }).extend(cookieShape),
    response: sessionSchema,
  }),
};
