import type { Service } from "@traslia/shared/contract/services";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "@/components/form";
import { Button } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { RepeatServiceDialog } from "./repeat-service-dialog";

type Props = { service: Service };

export function CopyActions({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const openScreen = useOpenScreen();
  const [isRepeating, setRepeating] = useState(false);
  const { id, flightNumber, start, state } = service;
  return (
    <>
      <FieldRow minFieldWidth={170}>
        <Button
          icon="return-down-back"
          label={t("serviceTools.returnTrip")}
          onPress={() => openScreen("ServiceCopy", { id, leg: "return" })}
        />
        <Button
          icon="copy-outline"
          label={t("serviceTools.duplicate")}
          onPress={() => openScreen("ServiceCopy", { id })}
        />
        <Button icon="repeat" label={t("serviceTools.repeat")} onPress={() => setRepeating(true)} />
        {flightNumber !== null && !isFinishedState(state) && (
          <Button
            icon="airplane-outline"
            label={t("serviceTools.delayFlight")}
            onPress={() => openScreen("FlightDelay", { date: getLocalDate(start, timeZone), flightNumber })}
          />
        )}
      </FieldRow>
      {isRepeating && <RepeatServiceDialog service={service} onDismiss={() => setRepeating(false)} />}
    </>
  );
}
