export * from './comparison';
export * from './notices';
export * from './savings';
export * from './treatment-advice';
export * from './types';
