import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode, isFault } from "@/services/api/api-error";
import { describeError } from "@/services/i18n/describe-error";
import { useScreenFrame } from "@/theme/screen-frame";
import { Button, Notice } from "../ui";
import { ErrorPanel } from "./error-panel";

type Props = { error: unknown; onRetry: () => void; screenName?: string };

/** The error panel for a fault, or the explanation of a refusal. */
export function FailureMessage({ error, onRetry, screenName }: Props): ReactNode {
  const { t } = useTranslation();
  const frame = useScreenFrame();
  if (isFault(error)) return <ErrorPanel error={error} screenName={screenName ?? frame.name} onRetry={onRetry} />;

  const isRetryable = hasErrorCode(error, "NETWORK_ERROR") || hasErrorCode(error, "RATE_LIMITED");
  return (
    <Notice
      tone="error"
      message={describeError(error)}
      action={isRetryable && <Button variant="plain" label={t("common.retry")} onPress={onRetry} />}
    />
  );
}
