export { applyEdit } from './apply-edit';
export { createInputSession } from './create-input-session';
export { getFieldPolicy, type FieldPolicy } from './field-policy';
export * from './host-port';
export * from './session-types';
