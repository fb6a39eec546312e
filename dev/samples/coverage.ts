import type { SampleSets } from './types';

export const coverageSamples = {} satisfies SampleSets;
