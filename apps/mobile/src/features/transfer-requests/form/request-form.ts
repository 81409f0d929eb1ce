import type { newRequestSchema } from "@traslia/shared/contract/transfer-requests";
import type { z } from "zod";
import type { ApiForm } from "@/components/form";

export type RequestValues = z.input<typeof newRequestSchema>;
export type RequestForm = ApiForm<RequestValues>;
