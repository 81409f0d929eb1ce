import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FailureMessage } from "@/components/feedback/failure-message";
import { Button, Spinner } from "@/components/ui";
import { AuthLayout } from "../components/auth-layout";
import { useLeaveScreen } from "../hooks/use-leave-screen";
import { resumeSso } from "../sso/resume-sso";
import type { SsoResponse } from "../sso/sso-request";

export default function SsoScreen({ code, state, error }: SsoResponse): ReactNode {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  const [failure, setFailure] = useState<unknown>(null);

  useEffect(() => void resumeSso({ code, state, error }).catch(setFailure), [code, state, error]);

  return (
    <AuthLayout title={t("auth.signInTitle")}>
      {failure ? <FailureMessage error={failure} onRetry={leaveScreen} /> : <Spinner />}
      <Button variant="plain" label={t("auth.goToStart")} onPress={leaveScreen} />
    </AuthLayout>
  );
}
