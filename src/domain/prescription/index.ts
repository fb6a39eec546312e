export * from './comparison';
export * from './cash-price';
export * from './savings';
export * from './treatment-advice';
export * from './types';
