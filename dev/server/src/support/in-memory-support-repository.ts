import type {
  NewSupportRequest,
  StoredSupportReply,
  StoredSupportRequest,
  SupportRepository,
  SupportRequestFilter,
} from '@keyloom/backend/support/support-repository';
import type { TicketStatus } from '@keyloom/contracts/support';

import type { InMemoryAccountRepository } from '../account/in-memory-account-repository';

type RequestRecord = Omit<StoredSupportRequest, 'sender'>;

export class InMemorySupportRepository implements SupportRepository {
  /** Newest first. */
  private requests: RequestRecord[] = [];
  private lastSequenceNumber = 0;

  constructor(private readonly accounts: InMemoryAccountRepository) {
    accounts.addDeletionListener((userId) => {
      this.requests = this.requests.filter((request) => request.userId !== userId);
    });
  }

  async insertRequest(request: NewSupportRequest): Promise<boolean> {
    if (this.findRecord(request.id)) return false;
    this.lastSequenceNumber += 1;
    this.requests.unshift({
      ...request,
      sequenceNumber: this.lastSequenceNumber,
      status: 'open',
      replies: [],
    });
    return true;
  }

  async assignSender(id: string, userId: string): Promise<void> {
    const record = this.findRecord(id);
    if (record) record.userId ??= userId;
  }

  async findRequest(id: string): Promise<StoredSupportRequest | undefined> {
    const record = this.findRecord(id);
    return record && this.joinSender(record);
  }

  async listRequests(filter: SupportRequestFilter, limit: number): Promise<StoredSupportRequest[]> {
    const { userId, status, beforeSequenceNumber = Infinity } = filter;
    return this.requests
      .filter((request) => !userId || request.userId === userId)
      .filter((request) => !status || request.status === status)
      .filter((request) => request.sequenceNumber < beforeSequenceNumber)
      .slice(0, limit)
      .map((request) => this.joinSender(request));
  }

  async updateStatus(id: string, status: TicketStatus): Promise<void> {
    const record = this.findRecord(id);
    if (record) record.status = status;
  }

  async insertReply(reply: StoredSupportReply): Promise<boolean> {
    const record = this.findRecord(reply.requestId);
    const isDuplicate = this.requests.some(({ replies }) => replies.some(({ id }) => id === reply.id));
    if (!record || isDuplicate) return false;
    record.replies.push(reply);
    record.status = 'closed';
    return true;
  }

  private findRecord(id: string): RequestRecord | undefined {
    return this.requests.find((request) => request.id === id);
  }

  private joinSender(record: RequestRecord): StoredSupportRequest {
    const sender = record.userId ? this.accounts.getAccount(record.userId) : undefined;
    return { ...record, sender: sender ?? null };
  }
}
