export type PlanFields = {
  type: string;
  coverageSource: string;
  funding: string;
  year: number;
  deductibleCents?: number | null;
  deductibleMetCents?: number | null;
  oopMaxCents?: number | null;
  oopMetCents?: number | null;
  coinsurancePct?: number | null;
};

export type SampleRequest<Inputs> = { inputs: Inputs; planFields?: PlanFields | null };

/** `result` must pass the tool's output serializer; the server's tests check that it does. */
export type Sample = { text: string; result: object };
