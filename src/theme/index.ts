export * from './colors';
export * from './shapes';
export * from './spacing';
export * from './typography';
