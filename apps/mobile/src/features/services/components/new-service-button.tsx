import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NEW_RECORD_ID } from "@/components/records";
import { Button } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";

type Props = { date?: string; isIconOnly?: boolean };

export function NewServiceButton({ date, isIconOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Button
      variant="primary"
      icon="add"
      isIconOnly={isIconOnly}
      label={t("services.new")}
      onPress={() => openScreen("ServiceEditor", { id: NEW_RECORD_ID, date })}
    />
  );
}
