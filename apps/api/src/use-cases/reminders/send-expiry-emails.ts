import { groupBy, indexById } from "@traslia/shared/domain/collections";
import { getToday, type TenantSession } from "../../db/tenant-context";
import { buildExpiryEmail } from "../../emails/expiry-email";
import { listPendingEmailItems, markRemindersEmailed, updateEmailState } from "../../repositories/expiry-emails";

/** At most one email per user and day. A failed delivery stays pending and does not hold up the other users. */
export async function sendExpiryEmails({ dependencies, runInTransaction }: TenantSession): Promise<void> {
  const { mail, config, logger } = dependencies;
  if (!mail.isConfigured) return;
  const { company, today, items } = await runInTransaction(async (context) => ({
    company: context.company,
    today: getToday(context),
    items: await listPendingEmailItems(context),
  }));

  for (const [userId, userItems] of groupBy(items, (item) => item.user.id)) {
    const { email, language } = userItems[0]!.user;
    const documents = [...indexById(userItems.map((item) => item.document)).values()];
    const content = buildExpiryEmail({
      documents,
      language,
      today,
      companyName: company.name,
      publicUrl: config.publicUrl,
    });
    try {
      await mail.sendMail({ to: email, ...content });
    } catch (err) {
      logger.warn({ err, userId }, "Expiry email failed");
      continue;
    }
    await runInTransaction(async (context) => {
      await markRemindersEmailed(
        context,
        userItems.map((item) => item.reminderId),
      );
      await updateEmailState(context, userId, { expiryEmailDate: today });
    });
  }
}
