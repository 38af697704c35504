import type { Diagnostics, TicketStatus } from '@keyloom/contracts/support';

import type { Account } from '../account/account-repository';

export interface NewSupportRequest {
  id: string;
  userId: string | null;
  topic: string;
  message: string;
  diagnostics: Diagnostics | null;
  createdAt: Date;
}

export interface StoredSupportReply {
  id: string;
  requestId: string;
  message: string;
  createdAt: Date;
}

export interface StoredSupportRequest extends NewSupportRequest {
  /** Increases with each inserted request. */
  sequenceNumber: number;
  status: TicketStatus;
  sender: Account | null;
  /** Oldest first. */
  replies: StoredSupportReply[];
}

export interface SupportRequestFilter {
  userId?: string;
  status?: TicketStatus;
  beforeSequenceNumber?: number;
}

export interface SupportRepository {
  /** Stores an open request. Returns false, and changes nothing, when `request.id` exists. */
  insertRequest(request: NewSupportRequest): Promise<boolean>;
  /** Does nothing when the request already has a sender. */
  assignSender(id: string, userId: string): Promise<void>;
  findRequest(id: string): Promise<StoredSupportRequest | undefined>;
  /** Newest first. */
  listRequests(filter: SupportRequestFilter, limit: number): Promise<StoredSupportRequest[]>;
  updateStatus(id: string, status: TicketStatus): Promise<void>;
  /** Stores the reply and closes its request. Returns false, and changes nothing, when `reply.id` exists. */
  insertReply(reply: StoredSupportReply): Promise<boolean>;
}
