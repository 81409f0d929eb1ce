import type { ReactNode } from "react";
import { Screen } from "../ui";
import { SubmitContext } from "./submit-context";
import { SubmitSection, type SubmitSectionProps } from "./submit-section";
import { useDiscardGuard } from "./use-discard-guard";

type Props = SubmitSectionProps & { title: string; subtitle?: string; actions?: ReactNode; children: ReactNode };

export function FormScreen({ title, subtitle, actions, children, ...submitProps }: Props): ReactNode {
  useDiscardGuard(submitProps.form);
  return (
    <Screen isNarrow title={title} subtitle={subtitle} actions={actions} footer={<SubmitSection {...submitProps} />}>
      <SubmitContext value={submitProps.form.submit}>{children}</SubmitContext>
    </Screen>
  );
}
