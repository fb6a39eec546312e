import type { BenefitCategory } from '../plan';

/** A party that commonly sends its own bill, besides the provider who was booked. */
export type Biller =
  | 'facility'
  | 'surgeon'
  | 'anesthesiologist'
  | 'radiologist'
  | 'pathologist'
  | 'laboratory'
  | 'emergency_physician'
  | 'hospitalist'
  | 'pediatrician'
  | 'interpreting_physician';

export const BILLER_LABELS: Record<Biller, string> = {
  facility: 'facility',
  surgeon: 'surgeon',
  anesthesiologist: 'anesthesiologist',
  radiologist: 'radiologist',
  pathologist: 'pathologist',
  laboratory: 'lab',
  emergency_physician: 'emergency doctor',
  hospitalist: 'hospital doctor',
  pediatrician: 'baby’s doctor',
  interpreting_physician: 'doctor who reads the test',
};

export type CatalogService = {
  /** Stored in saved results: never rename one. */
  id: string;
  name: string;
  /** Other names that people type. */
  aliases: readonly string[];
  category: BenefitCategory;
  /** True when ACA plans must pay in full in network, for people who qualify. */
  isPreventive: boolean;
  isPriorAuthorizationCommon: boolean;
  otherBillers: readonly Biller[];
  /** Links a screening service and its diagnostic form, in both directions. */
  counterpartId?: string;
  /** True when many medical plans exclude the service. */
  isOftenExcluded?: boolean;
  /** True when care is a series of visits and the price is for one of them. */
  isPerVisit?: boolean;
};

type ServiceTerms = Pick<CatalogService, 'category'> & Partial<CatalogService>;
type ServiceRow = [id: string, name: string, aliases: string[], terms?: Partial<CatalogService>];

/** Builds services that share `groupTerms`; a row's own terms take precedence. */
export function defineServices(groupTerms: ServiceTerms, rows: ServiceRow[]): CatalogService[] {
  return rows.map(([id, name, aliases, terms]) => ({
    isPreventive: false,
    isPriorAuthorizationCommon: false,
    otherBillers: [],
    ...groupTerms,
    ...terms,
    id,
    name,
    aliases,
  }));
}
