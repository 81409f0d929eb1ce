import { authEndpoints } from "@traslia/shared/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, Notice } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { AuthLayout } from "../components/auth-layout";
import { SignupForm } from "../components/signup-form";
import { useLeaveScreen } from "../hooks/use-leave-screen";

export default function SignupScreen(): ReactNode {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  return (
    <AuthLayout title={t("auth.signupTitle")}>
      <QueryBoundary query={useApiQuery(authEndpoints.getOptions, {})}>
        {({ signupEnabled }) =>
          signupEnabled ? <SignupForm /> : <Notice tone="neutral" message={t("errors.SIGNUP_DISABLED")} />
        }
      </QueryBoundary>
      <Button variant="plain" label={t("auth.goToStart")} onPress={leaveScreen} />
    </AuthLayout>
  );
}
