import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueryBoundary } from "@/components/feedback";
import { Card, DeferredContent, StatusBadge, Text, Touchable } from "@/components/ui";
import { VirtualList } from "@/components/ui/virtual-list";
import { getDayQueryOptions } from "@/features/assignment";
import { useToday } from "@/hooks/use-now";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { colors, sizes, spacing } from "@/theme/tokens";
import { ServiceBlock } from "./service-block";

type Props = { date: string; onSelect: () => void };

export function WeekDay({ date, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isWide } = useScreenFrame();
  const isToday = useToday() === date;
  const query = useQuery(getDayQueryOptions(date));
  const services = query.data?.filter(({ state }) => state !== "cancelled");
  const draftCount = services?.filter(({ state }) => state === "draft").length ?? 0;

  return (
    <Card isFlush style={[isWide && styles.column, isToday && styles.today]}>
      <Touchable onPress={onSelect} style={[styles.header, isWide ? styles.columnHeader : styles.rowHeader]}>
        <Text variant="subheading">{capitalizeText(formatDate(date, "short"))}</Text>
        {services && <Text variant="detail">{t("services.serviceCount", { count: services.length })}</Text>}
        {draftCount > 0 && <StatusBadge tone="warning" label={t("agenda.stateCounts.draft", { count: draftCount })} />}
      </Touchable>
      <QueryBoundary query={query}>
        {() => (
          <DeferredContent>
            <VirtualList
              horizontal={!isWide}
              data={services}
              contentContainerStyle={styles.item}
              renderItem={({ item }) => (
                <View style={[styles.item, !isWide && styles.rowItem]}>
                  <ServiceBlock service={item} />
                </View>
              )}
            />
          </DeferredContent>
        )}
      </QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  today: { borderColor: colors.primary },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.tint },
  columnHeader: { alignItems: "flex-start", gap: spacing.xxs, minHeight: 86 },
  rowHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  item: { padding: spacing.xs },
  rowItem: { width: 140 },
});
