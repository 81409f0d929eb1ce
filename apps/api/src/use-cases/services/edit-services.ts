import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import type { ServiceFields } from "@traslia/shared/contract/services";
import { assertAssignable, checkAssignment } from "@traslia/shared/domain/assignment/check-assignment";
import { indexById } from "@traslia/shared/domain/collections";
import { resolveOfficeEdit } from "@traslia/shared/domain/services/office-edit";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { loadAddressBook } from "../addresses/load-address-book";
import { applyServiceChanges } from "./apply-service-changes";
import { loadAssignmentContext } from "./load-assignment-context";
import { listLocatedAddresses, locateAddresses } from "./locate-addresses";
import type { ServiceChange } from "./service-change";

type ServiceEdit = Omit<ServiceChange, "changes"> & { changes: Partial<ServiceFields> };

export type CheckedService = ServiceRow & { warnings: AssignmentIssue[] };

/** Applies office edits with their state changes and assignment checks. One block refuses the whole batch. */
export async function editServices(context: TenantContext, edits: readonly ServiceEdit[]): Promise<CheckedService[]> {
  const officeEdits = edits.map((edit) => {
    const changes = resolveOfficeEdit(edit.service, edit.changes, edit.reason);
    const service = { ...edit.service, ...changes };
    return { edit, changes, service, newValues: edit.action === "create" ? service : changes };
  });
  const addressBook = await loadAddressBook(
    context,
    officeEdits.flatMap(({ service, newValues }) => listLocatedAddresses(service, newValues)),
  );
  const resolvedEdits = officeEdits.map(({ edit, changes, service, newValues }) => {
    const locations = locateAddresses(addressBook, service, newValues);
    return { ...edit, changes: { ...changes, ...locations }, editedService: { ...service, ...locations } };
  });
  const assignmentContext = await loadAssignmentContext(
    context,
    resolvedEdits.map((edit) => edit.editedService),
  );

  const checkedServices = resolvedEdits.map(({ editedService, changes }) => {
    const warnings = checkAssignment(editedService, assignmentContext);
    if (changes.driverId || changes.vehicleId || changes.start) assertAssignable(editedService, warnings);
    return { ...editedService, warnings };
  });

  const effectiveEdits = resolvedEdits.filter(
    ({ action, changes }) => action === "create" || Object.keys(changes).length > 0,
  );
  const savedServices = indexById(await applyServiceChanges(context, effectiveEdits));
  return checkedServices.map((service) => ({ ...service, ...savedServices.get(service.id) }));
}
