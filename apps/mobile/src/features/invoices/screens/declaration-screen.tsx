import { verifactuEndpoints } from "@traslia/shared/contract/verifactu";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Card, Column, EmptyState, Screen, Text } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { DECLARATION_TITLE, listDeclarationItems } from "../declaration-text";

export function DeclarationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(verifactuEndpoints.getStatus, {});
  return (
    <Screen title={t("verifactu.declaration")}>
      <QueryBoundary query={query}>
        {({ producer }) =>
          producer ? (
            <Card title={DECLARATION_TITLE}>
              {listDeclarationItems(producer).map(([label, value]) => (
                <Column key={label} gap="none">
                  <Text variant="label">{label}</Text>
                  <Text selectable>{value}</Text>
                </Column>
              ))}
            </Card>
          ) : (
            <EmptyState
              icon="shield-outline"
              title={t("verifactu.noDeclaration")}
              message={t("errors.AEAT_NOT_CONFIGURED")}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
