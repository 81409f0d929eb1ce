import { createValidationError } from "@traslia/shared/domain/errors";
import type { UserSession } from "../../db/tenant-context";
import { deleteSubjectLinkTokens } from "../../repositories/link-tokens";
import { deleteOtherSessions } from "../../repositories/sessions";
import { userRepository } from "../../repositories/users";

export async function changePassword(
  session: UserSession,
  sessionId: string,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<null> {
  const { passwordHasher } = session.dependencies;
  const user = await session.runInTransaction((context) => userRepository.get(context, context.actor.id));
  if (!(await passwordHasher.verifyPassword(user.passwordHash, currentPassword)))
    throw createValidationError({
      field: "currentPassword",
      code: "WRONG_PASSWORD",
      message: "Does not match the stored password",
    });

  const passwordHash = await passwordHasher.hashPassword(password);
  await session.runInTransaction(async (context) => {
    await deleteSubjectLinkTokens(context, user.id);
    await userRepository.update(context, user.id, { passwordHash });
    await deleteOtherSessions(context, user.id, sessionId);
  });
  return null;
}
