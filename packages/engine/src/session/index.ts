export { applyEdit } from './apply-edit';
export { getFieldPolicy, type FieldPolicy } from './field-policy';
export * from './host-port';
export * from './session-types';
