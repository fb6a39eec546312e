export * from './bill-match';
export * from './breakdown';
export * from './complete-statement';
export * from './findings';
export * from './plan-update';
export * from './remarks';
export * from './types';
