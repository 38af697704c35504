import { z } from 'zod';

/** A deletion that the app requests and that each keyboard database applies once, in order of `number`. */
export const dataOperationSchema = z.object({
  number: z.int(),
  type: z.enum(['clearLearnedData', 'removeContactWords', 'removeSmsWords', 'clearRecents', 'clearClips']),
});

export type DataOperation = z.infer<typeof dataOperationSchema>;
export type DataOperationType = DataOperation['type'];
