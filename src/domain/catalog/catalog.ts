import type { CatalogService } from './service';
import { DIAGNOSTIC_SERVICES } from './services/diagnostics';
import { PREVENTIVE_SERVICES } from './services/preventive';
import { PROCEDURE_SERVICES } from './services/procedures';
import { TREATMENT_SERVICES } from './services/treatments';
import { VISIT_SERVICES } from './services/visits';

/** Plain names only: CPT codes and descriptors are licensed. See docs/coverage.md. */
export const CATALOG: readonly CatalogService[] = [
  ...VISIT_SERVICES,
  ...PREVENTIVE_SERVICES,
  ...DIAGNOSTIC_SERVICES,
  ...PROCEDURE_SERVICES,
  ...TREATMENT_SERVICES,
];

const SERVICES_BY_ID = new Map(CATALOG.map((service) => [service.id, service]));

export function getService(id: string | null | undefined): CatalogService | undefined {
  return id ? SERVICES_BY_ID.get(id) : undefined;
}
