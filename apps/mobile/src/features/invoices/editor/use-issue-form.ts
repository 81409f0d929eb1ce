import type { Invoice, InvoiceContent } from "@traslia/shared/contract/invoices";
import { useState } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";
import { useApiForm, useSubmission, type ApiForm, type FormSubmission } from "@/components/form";
import { useOpenScreen } from "@/navigation/use-open-screen";

export type IssueFlow = {
  /** Requests the preview or, while one is shown, issues the invoice. */
  submission: FormSubmission;
  preview: InvoiceContent | undefined;
  closePreview: () => void;
};

type Options<Values extends FieldValues, Body> = {
  schema: z.ZodType<Body, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  previewInvoice: (body: Body) => Promise<InvoiceContent>;
  issueInvoice: (body: Body) => Promise<Invoice>;
};

/** The two steps of every way to issue one invoice: a form, then its preview. */
export function useIssueForm<Values extends FieldValues, Body extends object>({
  previewInvoice,
  issueInvoice,
  ...formOptions
}: Options<Values, Body>): { form: ApiForm<Values>; flow: IssueFlow } {
  const replaceScreen = useOpenScreen("replace");
  const [draft, setDraft] = useState<{ body: Body; content: InvoiceContent }>();
  const form = useApiForm({
    ...formOptions,
    onSubmit: async (body) => setDraft({ body, content: await previewInvoice(body) }),
  });
  const confirmation = useSubmission(
    (id) => issueInvoice({ ...draft!.body, id }),
    ({ id }) => replaceScreen("Invoice", { id }),
  );
  const submission = { ...(draft ? confirmation : form), isDirty: form.isDirty, isSaved: confirmation.isSaved };
  return { form, flow: { submission, preview: draft?.content, closePreview: () => setDraft(undefined) } };
}
