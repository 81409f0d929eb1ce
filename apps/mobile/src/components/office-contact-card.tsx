import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import type { ReactNode } from "react";
import { Card, ContactButtons, ListRow, Row } from "./ui";
import { useSessionUser } from "@/store/session-store";

export function OfficeContactCard(): ReactNode {
  const { name, phone } = useSessionUser().company;
  if (!phone) return null;
  return (
    <Card isFlush>
      <ListRow
        title={name}
        subtitle={formatPhone(phone)}
        accessory={
          <Row>
            <ContactButtons phone={phone} />
          </Row>
        }
      />
    </Card>
  );
}
