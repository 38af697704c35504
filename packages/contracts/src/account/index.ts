export * from './email';
export * from './sign-in';
export * from './user';
