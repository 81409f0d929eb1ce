import { useNavigation } from "@react-navigation/native";
import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, joinParts, Screen, Text } from "@/components/ui";
import { privacyNotice as englishNotice } from "@/locales/en/privacy-notice";
import { privacyNotice as spanishNotice } from "@/locales/es/privacy-notice";
import { useApiQuery } from "@/services/api/queries";
import { useSessionStore } from "@/store/session-store";
import { ScreenFrameContext, useScreenFrame } from "@/theme/screen-frame";
import { useLeaveScreen } from "../hooks/use-leave-screen";

const TOPICS = [
  ["location", "location-outline"],
  ["contact", "person-outline"],
  ["passengers", "people-outline"],
  ["identifiers", "finger-print-outline"],
  ["documents", "document-text-outline"],
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  // Outside the translation resources, so that the sign-in bundle does not contain it.
  const notice = i18n.language === "es" ? spanishNotice : englishNotice;
  const isSignedIn = useSessionStore(({ user }) => user !== null);
  const { data: terms } = useApiQuery(privacyEndpoints.getTerms, {}, { enabled: isSignedIn });
  const frame = useScreenFrame();
  const leaveScreen = useLeaveScreen();
  const goBack = useNavigation().canGoBack() ? frame.goBack : leaveScreen;
  const companyPeriods: Record<string, string | undefined> = {
    location: terms && t("privacy.dayCount", { count: terms.locationRetentionDays }),
    passengers: terms?.passengerRetentionMonths
      ? notice.describePassengerPeriod(terms.passengerRetentionMonths)
      : undefined,
  };

  return (
    <ScreenFrameContext value={{ ...frame, goBack }}>
      <Screen isNarrow title={t("privacy.title")}>
        <Text>{notice.introduction}</Text>
        {TOPICS.map(([topic, icon]) => (
          <Card key={topic} title={notice.topics[topic].title} icon={icon}>
            {(["data", "purpose", "period"] as const).map((aspect) => (
              <Column key={aspect} gap="none">
                <Text variant="detail">{notice.aspects[aspect]}</Text>
                <Text>{(aspect === "period" && companyPeriods[topic]) || notice.topics[topic][aspect]}</Text>
              </Column>
            ))}
          </Card>
        ))}
        <Card title={notice.rightsTitle} icon="shield-checkmark-outline">
          <Text>{notice.rights}</Text>
          {terms && (
            <Text selectable variant="strong">
              {joinParts(terms.name, terms.email)}
            </Text>
          )}
          <Text variant="detail">{notice.device}</Text>
        </Card>
      </Screen>
    </ScreenFrameContext>
  );
}
