export * from './care-setting';
export * from './negotiation';
export * from './outcome';
export type { Protection } from './protections';
export * from './types';
