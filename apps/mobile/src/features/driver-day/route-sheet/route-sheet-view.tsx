import { routeSheetEndpoints, type RouteSheet } from "@traslia/shared/contract/route-sheets";
import { listRouteSheetRows } from "@traslia/shared/domain/route-sheets/route-sheet-rows";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { OpenFileButton } from "@/components/files";
import { Card, DetailRow, Notice, Screen, StatusBadge } from "@/components/ui";
import { spacing } from "@/theme/tokens";
import { useSheetStatus } from "./use-sheet-status";

const QR_CODE_SIZE = 228;

type Props = {
  sheet: RouteSheet;
  /** Shown above the sheet. */
  children?: ReactNode;
};

export function RouteSheetView({ sheet, children }: Props): ReactNode {
  const { t } = useTranslation();
  const status = useSheetStatus(sheet);
  const badgeProps =
    status === "stored"
      ? ({ tone: "success", icon: "checkmark" } as const)
      : ({ tone: "warning", icon: "warning" } as const);

  return (
    <Screen
      title={t("routeSheet.title")}
      actions={status && <StatusBadge {...badgeProps} label={t(`routeSheet.status.${status}`)} />}
    >
      {children}
      {status && status !== "stored" && <Notice tone="warning" message={t(`routeSheet.warnings.${status}`)} />}
      <Card isFlush>
        <View accessible role="img" aria-label={t("routeSheet.qrCode")} style={styles.qrCode}>
          <QRCode value={sheet.qrPayload} size={QR_CODE_SIZE} />
        </View>
        {listRouteSheetRows(sheet).map(({ name, value }) => (
          <DetailRow key={name} label={t(`routeSheet.rows.${name}`)} value={value} />
        ))}
      </Card>
      <OpenFileButton
        icon="share-outline"
        label={t("routeSheet.sharePdf")}
        endpoint={routeSheetEndpoints.getPdf}
        request={{ params: { id: sheet.serviceId } }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignItems: "center", padding: spacing.xl },
});
