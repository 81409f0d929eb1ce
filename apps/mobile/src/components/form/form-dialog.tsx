import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Notice } from "../ui";
import { SubmitContext } from "./submit-context";
import { SubmitSection, type SubmitSectionProps } from "./submit-section";

type Props = SubmitSectionProps & { title: string; onDismiss: () => void; children: ReactNode };

/** A short form, such as a reason or a reading. */
export function FormDialog({ title, onDismiss, children, ...submitProps }: Props): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  return (
    <Dialog title={title} onDismiss={submitProps.form.isDirty ? () => setConfirmingDiscard(true) : onDismiss}>
      {isConfirmingDiscard && (
        <Notice
          tone="warning"
          message={t("common.discardMessage")}
          action={<Button variant="plain" label={t("common.discard")} onPress={onDismiss} />}
        />
      )}
      <SubmitContext value={submitProps.form.submit}>{children}</SubmitContext>
      <SubmitSection {...submitProps} />
    </Dialog>
  );
}
