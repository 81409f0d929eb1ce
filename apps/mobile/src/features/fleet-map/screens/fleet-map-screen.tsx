import type { MapMarker } from "@traslia/map/messages";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QueryBoundary } from "@/components/feedback";
import { Button, Card, Column, Screen } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useScreenFrame } from "@/theme/screen-frame";
import { spacing } from "@/theme/tokens";
import { DriverLocationList } from "../components/driver-location-list";
import { MapView, type MapViewHandle } from "../components/map-view";
import { useDriverLocations } from "../hooks/use-driver-locations";
import { usePositionStatus } from "../hooks/use-position-status";

export function FleetMapScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const openScreen = useOpenScreen();
  const getPositionStatus = usePositionStatus();
  const mapRef = useRef<MapViewHandle>(null);
  const query = useDriverLocations();
  const drivers = query.data ?? [];

  const markers = drivers.flatMap((driver): MapMarker[] =>
    driver.position
      ? [{ ...driver.position, id: driver.id, name: driver.name, status: getPositionStatus(driver).label }]
      : [],
  );

  function openDriver(driverId: string): void {
    const service = drivers.find(({ id }) => id === driverId)?.service;
    if (service) openScreen("Service", { id: service.id });
    else openScreen("Driver", { id: driverId });
  }

  return (
    <Screen
      hasOwnScroll
      title={t("live.map.title")}
      subtitle={
        query.data
          ? t("live.map.onService", { count: drivers.filter(({ service }) => service).length })
          : t("common.loading")
      }
      actions={
        <>
          <Button
            isIconOnly
            variant="plain"
            icon="information-circle-outline"
            label={t("live.map.licences")}
            onPress={() => openScreen("MapLicences")}
          />
          <Button
            isIconOnly={!isWide}
            icon="scan-outline"
            label={t("live.map.showAll")}
            onPress={() => mapRef.current?.sendMessage({ type: "fitContent" })}
          />
        </>
      }
    >
      <Column isFlexible style={isWide && styles.wideLayout}>
        <Card isFlush style={styles.map}>
          <MapView
            ref={mapRef}
            title={t("live.map.frameTitle")}
            content={query.data && { markers }}
            onMarkerPress={openDriver}
          />
        </Card>
        <Column style={isWide ? styles.sideList : styles.bottomList}>
          <QueryBoundary query={query}>
            {() => (
              <DriverLocationList
                drivers={drivers}
                onOpen={openDriver}
                onLocate={(id) => mapRef.current?.sendMessage({ type: "focusMarker", id })}
              />
            )}
          </QueryBoundary>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideLayout: { flexDirection: "row", gap: spacing.lg, paddingBottom: spacing.xxl },
  map: { flex: 3 },
  sideList: { width: 340 },
  bottomList: { flex: 2 },
});
