import { useState, type ReactNode } from "react";
import { NewRequestForm } from "../form/new-request-form";

/** Remounts the form after each request, which also clears the text that its fields hold outside the form's values. */
export function NewRequestScreen(): ReactNode {
  const [lastRequestId, setLastRequestId] = useState("");
  return <NewRequestForm key={lastRequestId} onSent={setLastRequestId} />;
}
