import type { TenantSession } from "../../db/tenant-context";
import { buildAnswerEmail } from "../../emails/answer-email";
import { agencyRepository } from "../../repositories/customers";
import { getRequest } from "../../repositories/transfer-requests";
import { userRepository } from "../../repositories/users";
import type { AnswerEmailData } from "./notify-partners";

/** Goes to the agency's own address if the user has left it. Skips an answer that a later one has superseded. */
export async function sendAnswerEmail(
  { dependencies, runInTransaction }: TenantSession,
  { transferRequestId, userId, answerKind }: AnswerEmailData,
): Promise<void> {
  const message = await runInTransaction(async (context) => {
    const request = await getRequest(context, transferRequestId);
    const user = await userRepository.get(context, userId);
    const isMember = user.active && user.agencyId === request.agencyId;
    const { email } = isMember ? user : await agencyRepository.get(context, request.agencyId);
    if (!email || request.answerKind !== answerKind) return null;

    const { publicUrl } = dependencies.config;
    return {
      to: email,
      ...buildAnswerEmail({ request, answerKind, company: context.company, language: user.language, publicUrl }),
    };
  });
  if (message) await dependencies.mail.sendMail(message);
}
