import { useQuery } from "@tanstack/react-query";
import { fileEndpoints } from "@traslia/shared/contract/files";
import type { ReactNode } from "react";
import { Image, type ImageStyle, type StyleProp } from "react-native";
import { callApi } from "@/services/api/call-api";
import { getQueryKey } from "@/services/api/query-client";
import { createTemporaryFile } from "@/services/files/device-files";
import { QueryBoundary } from "../feedback";

type Props = { fileId: string; label: string; style: StyleProp<ImageStyle> };

/** A stored image at full size, fetched with the session's token. */
export function AuthorizedImage({ fileId, label, style }: Props): ReactNode {
  const request = { params: { id: fileId } };
  const query = useQuery({
    queryKey: getQueryKey(fileEndpoints.download, "record", request),
    queryFn: async () => createTemporaryFile(await callApi(fileEndpoints.download, request)),
    staleTime: Infinity,
  });
  return (
    <QueryBoundary query={query}>
      {({ uri }) => <Image accessible accessibilityLabel={label} source={{ uri }} resizeMode="contain" style={style} />}
    </QueryBoundary>
  );
}
