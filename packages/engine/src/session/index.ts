export { applyEdit } from './apply-edit';
export { createInputSession } from './create-input-session';
export type { FieldPolicy } from './field-policy';
export * from './host-port';
export * from './session-types';
