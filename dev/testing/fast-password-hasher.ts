import { createPasswordHasher } from "@traslia/api/security/passwords";

/** Argon2 at its minimum cost, for tests, which create a user each. Benchmarks keep the production cost. */
export const fastPasswordHasher = createPasswordHasher({ memoryCost: 8, timeCost: 1 });
