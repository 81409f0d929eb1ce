import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { showToast } from "@/store/feedback-store";
import { Button } from "./button";

const NAVIGATION_URL_PREFIX = Platform.select({
  ios: "maps://?daddr=",
  android: "geo:0,0?q=",
  default: "https://www.google.com/maps/dir/?api=1&destination=",
});

type Props = { phone?: string | null; address?: string; hasCaptions?: boolean };

/** Call, WhatsApp and navigate buttons that open the device's own apps. Put them in a `Row`. */
export function ContactButtons({ phone, address, hasCaptions }: Props): ReactNode {
  const { t } = useTranslation();
  const buttonProps = hasCaptions ? ({ isStacked: true, variant: "plain" } as const) : { isIconOnly: true };
  const links = [
    { icon: "call-outline", label: t("common.call"), url: phone && `tel:${phone}` },
    // WhatsApp links need the country prefix.
    { icon: "logo-whatsapp", label: "WhatsApp", url: phone?.startsWith("+") && `https://wa.me/${phone.slice(1)}` },
    {
      icon: "navigate-outline",
      label: t("common.navigate"),
      url: address && NAVIGATION_URL_PREFIX + encodeURIComponent(address),
    },
  ] as const;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t("common.noAppForLink")));
  }

  return links.map(({ url, ...link }) =>
    url ? <Button key={link.icon} {...buttonProps} {...link} onPress={() => openLink(url)} /> : null,
  );
}
