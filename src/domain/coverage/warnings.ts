import { checkAmountsMet, getPlanWarnings } from './plan-warnings';
import type { Scenario } from './scenario';
import { getServiceWarnings } from './service-warnings';
import { getNetworkWarnings } from './network-warnings';
import { WARNING_SEVERITIES, type CoverageWarning } from './warning';

/** Returns the warnings that apply, most severe first. `priceCents` lets one name an amount. */
export function getCoverageWarnings(
  scenario: Scenario,
  priceCents: number | null,
): CoverageWarning[] {
  const warnings = [
    ...getPlanWarnings(scenario),
    ...getNetworkWarnings(scenario),
    ...getServiceWarnings(scenario, priceCents),
    // Last of its severity, because stale amounts can only overstate the share.
    checkAmountsMet(scenario),
  ].filter((warning) => warning !== null);
  return WARNING_SEVERITIES.flatMap((severity) =>
    warnings.filter((warning) => warning.severity === severity),
  );
}
