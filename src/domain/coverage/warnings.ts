import { getPlanWarnings } from './plan-warnings';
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
  ].filter((warning) => warning !== null);
  return WARNING_SEVERITIES.flatMap((severity) =>
    warnings.filter((warning) => warning.severity === severity),
  );
}
