import { z } from 'zod';

import { createPageSchema, createSingleLineSchema, createTextSchema } from '../api';
import { diagnosticsSchema } from './diagnostics';

export const MAX_SUPPORT_MESSAGE_LENGTH = 4000;
const MAX_TOPIC_LENGTH = 80;

const supportMessageSchema = createTextSchema(1, MAX_SUPPORT_MESSAGE_LENGTH);

export const supportSubmissionSchema = z.object({
  // Any text, so that an app release can add topics without a backend release.
  topic: createSingleLineSchema(1, MAX_TOPIC_LENGTH),
  message: supportMessageSchema,
  diagnostics: diagnosticsSchema.optional(),
});

export const supportReceiptSchema = z.object({ id: z.string() });

export const replySubmissionSchema = z.object({ message: supportMessageSchema });
export type ReplySubmission = z.infer<typeof replySubmissionSchema>;

export const supportReplySchema = z.object({
  id: z.string(),
  message: z.string(),
  createdAt: z.iso.datetime(),
});
export type SupportReply = z.infer<typeof supportReplySchema>;

/** A request as its sender sees it. Replies are oldest first. */
const supportThreadSchema = z.object({
  id: z.string(),
  topic: z.string(),
  message: z.string(),
  createdAt: z.iso.datetime(),
  replies: z.array(supportReplySchema),
});
export type SupportThread = z.infer<typeof supportThreadSchema>;
export const supportThreadPageSchema = createPageSchema(supportThreadSchema);

export const ticketStatusSchema = z.enum(['open', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

/** A request as a moderator sees it. `senderName` is null for a request that was sent signed out. */
export const supportTicketSchema = supportThreadSchema.extend({
  status: ticketStatusSchema,
  senderName: z.string().nullable(),
  diagnostics: diagnosticsSchema.nullable(),
});
export type SupportTicket = z.infer<typeof supportTicketSchema>;
export const supportTicketPageSchema = createPageSchema(supportTicketSchema);
