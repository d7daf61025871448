export * from './themes';
export * from './tokens';
