import { hash, verify, type Options } from "@node-rs/argon2";

export type PasswordHasher = {
  hashPassword: (password: string) => Promise<string>;
  /** Costs one hash even when `passwordHash` is absent, so that timing does not reveal which accounts exist. */
  verifyPassword: (passwordHash: string | null | undefined, password: string) => Promise<boolean>;
};

export function createPasswordHasher(options?: Options): PasswordHasher {
  const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"), options);
  return {
    hashPassword,
    async verifyPassword(passwordHash, password) {
      if (passwordHash) return verify(passwordHash, password.normalize("NFKC"));
      await hashPassword(password);
      return false;
    },
  };
}
