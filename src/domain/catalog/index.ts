export {
  CARE_SETTING_LABELS,
  CARE_SETTINGS,
  getCareSettings,
  type CareSetting,
} from './care-setting';
export { CATALOG, getService } from './catalog';
export { formatProcedureTitle, resolveProcedure, type Procedure } from './procedure';
export { matchService, searchServices } from './search';
export { BILLER_LABELS, type Biller, type CatalogService } from './service';
