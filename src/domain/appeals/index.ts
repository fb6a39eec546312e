export * from './adjustment-codes';
