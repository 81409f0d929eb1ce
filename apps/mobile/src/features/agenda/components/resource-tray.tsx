import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { listResources } from "@traslia/shared/domain/assignment/rank-candidates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Column, Icon, Text } from "@/components/ui";
import { describeResource, DragItemView, DropRegion } from "@/features/assignment";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

const ICON_BY_RESOURCE_TYPE = { driver: "person-outline", vehicle: "car-outline" } as const;

type Props = { context: AssignmentContext };

/** Every active driver and vehicle as a chip to drag onto a service. */
export function ResourceTray({ context }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="detail">{t("agenda.dragHint")}</Text>
      {(["driver", "vehicle"] as const).map((type) => (
        <View key={type} role="group" aria-label={t(`fleet.${type}s.title`)} style={styles.row}>
          <DropRegion>
            <FlatList
              horizontal
              tabIndex={0}
              initialNumToRender={4}
              windowSize={3}
              data={listResources(type, context).filter((resource) => resource.active)}
              renderItem={({ item: { id } }) => (
                <DragItemView isSource item={{ resource: { type, id } }} style={styles.chip}>
                  <Icon name={ICON_BY_RESOURCE_TYPE[type]} size={16} color={colors.primary} />
                  <Text variant="strong">{describeResource({ type, id }, context)}</Text>
                </DragItemView>
              )}
            />
          </DropRegion>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    cursor: "pointer",
  },
});
