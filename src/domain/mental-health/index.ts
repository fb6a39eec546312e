export * from './care-steps';
export * from './crisis';
export * from './parity';
export * from './rights';
export * from './therapy-cost';
