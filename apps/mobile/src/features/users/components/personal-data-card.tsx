import { useNavigation } from "@react-navigation/native";
import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import type { User } from "@traslia/shared/contract/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OpenFileButton } from "@/components/files";
import { Button, Card, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { requestConfirmation, showToast } from "@/store/feedback-store";

type Props = { user: User };

export function PersonalDataCard({ user: { id, name, active } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const erasure = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("privacy.eraseTitle", { name }),
      message: t("privacy.eraseUserMessage"),
      confirmLabel: t("privacy.confirmErasure"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutateApi(privacyEndpoints.eraseUser, { params: { id } });
    showToast(t("privacy.erased"));
    navigation.goBack();
  });

  return (
    <Card title={t("privacy.personalData")} icon="shield-checkmark-outline">
      <OpenFileButton
        endpoint={privacyEndpoints.exportUser}
        request={{ params: { id } }}
        icon="download-outline"
        label={t("privacy.exportData")}
      />
      {active ? (
        <Text variant="detail">{t("privacy.deactivateFirst")}</Text>
      ) : (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t("privacy.eraseData")}
          isLoading={erasure.isPending}
          onPress={erasure.run}
        />
      )}
    </Card>
  );
}
