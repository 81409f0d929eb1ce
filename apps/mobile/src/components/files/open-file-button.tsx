import type { fileResponseSchema } from "@traslia/shared/contract/core/binary";
import type { Endpoint, EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import type { ComponentProps, ReactNode } from "react";
import { useAction } from "@/hooks/use-action";
import { openApiFile } from "@/services/files/open-api-file";
import { Button } from "../ui";

type Props<E extends Endpoint> = Omit<ComponentProps<typeof Button>, "onPress" | "isLoading"> & {
  endpoint: E;
  request: EndpointRequest<E>;
};

export function OpenFileButton<E extends Endpoint & { response: typeof fileResponseSchema }>({
  endpoint,
  request,
  ...props
}: Props<E>): ReactNode {
  const { run, isPending } = useAction(() => openApiFile(endpoint, request));
  return <Button icon="document-text-outline" {...props} isLoading={isPending} onPress={run} />;
}
