import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row, joinParts } from "@/components/ui";
import { DataTable } from "@/components/ui/data-table";
import { describeAssignment, DragItemView, DropRegion, type DayPlan } from "@/features/assignment";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ServiceBadges } from "./service-badges";

type Props = { plan: DayPlan };

export function ServiceTable({ plan: { services, context } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeParty } = useServiceLabels();
  const openScreen = useOpenScreen();
  return (
    <DropRegion>
      <DataTable
        items={services}
        onPressItem={({ id }) => openScreen("Service", { id })}
        wrapRow={(service, row) => (
          <DragItemView isTarget item={{ service }}>
            {row}
          </DragItemView>
        )}
        columns={[
          { title: t("fields.time"), flex: 0.5, renderCell: ({ start }) => formatTime(start) },
          { title: t("services.fields.pickup"), flex: 2, renderCell: ({ pickup }) => pickup },
          { title: t("services.fields.dropoff"), flex: 2, renderCell: ({ dropoff }) => dropoff },
          {
            title: t("services.fields.passengers"),
            flex: 2,
            renderCell: (service) => joinParts(service.passengers[0]?.name, describeParty(service)),
          },
          { title: t("services.assignment"), flex: 1.8, renderCell: (service) => describeAssignment(service, context) },
          {
            title: t("fields.status"),
            flex: 1.4,
            renderCell: (service) => (
              <Row isWrapping gap="xs" style={styles.badges}>
                <ServiceBadges service={service} context={context} />
              </Row>
            ),
          },
        ]}
      />
    </DropRegion>
  );
}

const styles = StyleSheet.create({ badges: { maxWidth: "100%" } });
