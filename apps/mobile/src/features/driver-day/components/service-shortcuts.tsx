import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ContactButtons, Row } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import type { OwnService } from "@/services/outbox/apply-entries";

const SCREEN_SHORTCUTS = [
  { screenName: "NameSign", icon: "tablet-landscape-outline", labelKey: "driverDay.nameSignShortcut" },
  { screenName: "ServiceRouteSheet", icon: "qr-code-outline", labelKey: "routeSheet.title" },
] as const;

type Props = { service: OwnService };

export function ServiceShortcuts({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { id, passengers, arrivedAt, boardedAt, pickup, dropoff } = service;
  return (
    <Row gap="none">
      <ContactButtons
        phone={passengers.find(({ phone }) => phone)?.phone}
        address={(arrivedAt ?? boardedAt) ? dropoff : pickup}
        hasCaptions
      />
      {SCREEN_SHORTCUTS.map(({ screenName, icon, labelKey }) => (
        <Button
          key={screenName}
          isStacked
          variant="plain"
          icon={icon}
          label={t(labelKey)}
          onPress={() => openScreen(screenName, { id })}
        />
      ))}
    </Row>
  );
}
