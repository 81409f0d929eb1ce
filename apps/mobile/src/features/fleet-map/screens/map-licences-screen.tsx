import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Card, ListRow, Screen } from "@/components/ui";
import { useAction } from "@/hooks/use-action";

const URL_BY_LICENCE = {
  "ODbL 1.0": "https://www.openstreetmap.org/copyright",
  "CC BY 4.0": "https://creativecommons.org/licenses/by/4.0/",
  "Public Domain": "https://ourairports.com/data/",
  "BSD 2-Clause": "https://opensource.org/license/bsd-2-clause",
  "BSD 3-Clause": "https://opensource.org/license/bsd-3-clause",
  MIT: "https://opensource.org/license/mit",
};

const NOTICES_BY_SECTION = {
  dataSources: [
    ["© OpenStreetMap contributors", "ODbL 1.0"],
    ["Obra derivada de BDLJE · ign.es", "CC BY 4.0"],
    ["GeoNames", "CC BY 4.0"],
    ["OurAirports", "Public Domain"],
  ],
  libraries: [
    ["Leaflet © Volodymyr Agafonkin, CloudMade", "BSD 2-Clause"],
    ["Leaflet.markercluster © David Leaver", "MIT"],
    ["protomaps-leaflet, PMTiles © Protomaps LLC", "BSD 3-Clause"],
    ["clsx © Luke Edwards", "MIT"],
  ],
} as const;

export function MapLicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useAction((url: string) => Linking.openURL(url));
  return (
    <Screen title={t("live.map.licences")}>
      {(["dataSources", "libraries"] as const).map((section) => (
        <Card key={section} isFlush title={t(`live.map.${section}`)}>
          {NOTICES_BY_SECTION[section].map(([notice, licence]) => (
            <ListRow
              key={notice}
              title={notice}
              subtitle={licence}
              onPress={() => openLink.run(URL_BY_LICENCE[licence])}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
