import { calculateCostShare, type CostShare, type CostSharePlan } from '../cost-share';
import { getCopayTerms, type BenefitCategory, type Copay } from '../plan';

export type LedgerPlan = CostSharePlan & { copays?: readonly Copay[] };

/** One in-network service for one covered person. */
export type CareService = {
  memberIndex: number;
  category: BenefitCategory;
  allowedCents: number;
};

type AmountsMet = { deductibleMetCents: number; oopMetCents: number };

/** The person and family totals of one plan during one plan year. */
export type Ledger = {
  /** Returns the cost share of `service` without changing the totals. */
  previewService: (service: CareService) => CostShare;
  /** Returns the cost share of `service` and adds it to the totals. */
  applyService: (service: CareService) => CostShare;
};

function addCostShare(amountsMet: AmountsMet, share: CostShare): void {
  amountsMet.deductibleMetCents += share.deductibleCents;
  amountsMet.oopMetCents += share.countedCents;
}

/** Starts a plan year with every amount met at zero, whatever `plan` has recorded. */
export function createLedger(plan: LedgerPlan): Ledger {
  const { deductibleCents, oopMaxCents, coinsurancePct, copays = [] } = plan;
  const family = plan.family && { ...plan.family, deductibleMetCents: 0, oopMetCents: 0 };
  const members: (CostSharePlan & AmountsMet)[] = [];

  function getMemberTerms(memberIndex: number): CostSharePlan & AmountsMet {
    return (members[memberIndex] ??= {
      deductibleCents,
      oopMaxCents,
      coinsurancePct,
      family,
      deductibleMetCents: 0,
      oopMetCents: 0,
    });
  }

  function previewService({ memberIndex, category, allowedCents }: CareService): CostShare {
    const service = { allowedCents, ...getCopayTerms(copays, category) };
    return calculateCostShare(getMemberTerms(memberIndex), service);
  }

  function applyService(service: CareService): CostShare {
    const share = previewService(service);
    addCostShare(getMemberTerms(service.memberIndex), share);
    if (family) addCostShare(family, share);
    return share;
  }

  return { previewService, applyService };
}
