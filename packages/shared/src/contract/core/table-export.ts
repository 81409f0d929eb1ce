import { z } from "zod";
import { LANGUAGES } from "../../domain/languages";

/** In the query of a download whose headings are in the user's language. */
export const languageQueryShape = { language: z.enum(LANGUAGES).default("es") };
