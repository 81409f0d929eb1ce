import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FailureMessage } from "../feedback/failure-message";
import { Button } from "../ui";
import type { FormSubmission } from "./use-api-form";

export type SubmitSectionProps = { form: FormSubmission; submitLabel?: string; isDestructive?: boolean };

/** The failure of the last submission, and the submit button. */
export function SubmitSection({ form, submitLabel, isDestructive }: SubmitSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {form.failure !== null && <FailureMessage error={form.failure} onRetry={form.submit} />}
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={submitLabel ?? t("common.save")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
