import { z } from 'zod';

/** Body of every error response. `code` is stable; `message` is technical English for developers. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
