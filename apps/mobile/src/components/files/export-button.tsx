import type { fileResponseSchema } from "@traslia/shared/contract/core/binary";
import type { Endpoint, EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useScreenFrame } from "@/theme/screen-frame";
import { OpenFileButton } from "./open-file-button";

type Props<E extends Endpoint> = {
  endpoint: E;
  request: EndpointRequest<E> & { query: object };
  /** Without it, a narrow screen shows only the icon. */
  label?: string;
};

/** Downloads a table as xlsx, with headings in the user's language. */
export function ExportButton<E extends Endpoint & { response: typeof fileResponseSchema }>({
  endpoint,
  request,
  label,
}: Props<E>): ReactNode {
  const { t, i18n } = useTranslation();
  const { isWide } = useScreenFrame();
  return (
    <OpenFileButton
      icon="download-outline"
      label={label ?? t("files.export")}
      isIconOnly={!label && !isWide}
      endpoint={endpoint}
      request={{ ...request, query: { ...request.query, language: i18n.language } }}
    />
  );
}
