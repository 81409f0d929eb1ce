import type { User } from "@traslia/shared/contract/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";

type Props = { user: User };

export function AccountStatusBadge({ user }: Props): ReactNode {
  const { t } = useTranslation();
  if (!user.active) return <StatusBadge tone="neutral" label={t("users.deactivated")} />;
  return user.activatedAt ? (
    <StatusBadge tone="success" label={t("users.active")} />
  ) : (
    <StatusBadge tone="pending" label={t("users.invited")} />
  );
}
