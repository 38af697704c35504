import type { z } from 'zod';

export class UnreadableDataError extends Error {
  constructor(dataName: string, cause: unknown) {
    super(`Stored data "${dataName}" is not valid JSON of a supported format version`, { cause });
    this.name = 'UnreadableDataError';
  }
}

export function parseStoredJson<Value>(dataName: string, json: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new UnreadableDataError(dataName, error);
  }
}
