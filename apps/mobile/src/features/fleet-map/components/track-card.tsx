import { locationEndpoints, type Ping } from "@traslia/shared/contract/locations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueryBoundary } from "@/components/feedback";
import { Card, Text } from "@/components/ui";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { radii } from "@/theme/tokens";
import { MapView } from "./map-view";

type Props = { serviceId: string };

export function TrackCard({ serviceId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const query = useApiList(locationEndpoints.listTrack, { params: { id: serviceId } }, { staleTime: 0 });
  const pingCount = query.data?.length ?? 0;

  function renderTrack(points: Ping[]): ReactNode {
    if (points.length === 0) return <Text variant="detail">{t("live.track.empty")}</Text>;
    const startLabel = t("live.track.start", { time: formatTime(points[0]!.at) });
    const endLabel = t("live.track.end", { time: formatTime(points.at(-1)!.at) });
    return (
      <View style={styles.map}>
        <MapView title={t("live.track.frameTitle")} content={{ track: { points, startLabel, endLabel } }} />
      </View>
    );
  }

  return (
    <Card
      title={t("live.track.title")}
      icon="map-outline"
      accessory={pingCount > 0 && <Text variant="detail">{t("live.track.pingCount", { count: pingCount })}</Text>}
    >
      <QueryBoundary query={query}>{renderTrack}</QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, overflow: "hidden", borderRadius: radii.md },
});
