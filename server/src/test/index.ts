export * from './people';
export * from './testServer';
