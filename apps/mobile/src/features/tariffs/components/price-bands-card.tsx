import type { tariffEndpoints } from "@traslia/shared/contract/tariffs";
import type { ReactNode } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { z } from "zod";
import { NumberField, PriceField } from "@/components/form";
import { Button, Card, Column, Row } from "@/components/ui";
import { colors, spacing } from "@/theme/tokens";

type TariffValues = z.input<typeof tariffEndpoints.create.body>;

const EMPTY_BAND = { maxPassengerCount: null, price: null } as unknown as TariffValues["priceBands"][number];

type Props = { control: Control<TariffValues>; vatRate: number };

export function PriceBandsCard({ control, vatRate }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "priceBands" });
  return (
    <Card title={t("tariffs.prices")} icon="people-outline">
      {fields.map(({ id }, index) => (
        <Column key={id} style={styles.band}>
          <Row style={styles.limit}>
            <Column isFlexible>
              <NumberField
                control={control}
                name={`priceBands.${index}.maxPassengerCount`}
                label={t("tariffs.maxPassengerCount")}
              />
            </Column>
            {fields.length > 1 && (
              <Button isIconOnly icon="trash-outline" label={t("tariffs.removeBand")} onPress={() => remove(index)} />
            )}
          </Row>
          <PriceField
            control={control}
            name={`priceBands.${index}.price`}
            label={t("fields.price")}
            vatRate={vatRate}
          />
        </Column>
      ))}
      <Button variant="plain" icon="add" label={t("tariffs.addBand")} onPress={() => append(EMPTY_BAND)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { paddingBottom: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
  limit: { alignItems: "flex-end" },
});
