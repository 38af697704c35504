import type { TicketStatus } from '@keyloom/contracts/support';
import type { Generated, Selectable } from 'kysely';

import type { Database } from '../database/database';
import type {
  NewSupportRequest,
  StoredSupportReply,
  StoredSupportRequest,
  SupportRepository,
  SupportRequestFilter,
} from './support-repository';

export interface SupportTables {
  supportRequests: NewSupportRequest & { sequenceNumber: Generated<number>; status: TicketStatus };
  supportReplies: StoredSupportReply & { sequenceNumber: Generated<number> };
}

export class PostgresSupportRepository implements SupportRepository {
  constructor(private readonly database: Database) {}

  async insertRequest(request: NewSupportRequest): Promise<boolean> {
    const result = await this.database
      .insertInto('supportRequests')
      .values({ ...request, status: 'open' })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    return result.numInsertedOrUpdatedRows === 1n;
  }

  async assignSender(id: string, userId: string): Promise<void> {
    await this.database
      .updateTable('supportRequests')
      .set({ userId })
      .where('id', '=', id)
      .where('userId', 'is', null)
      .execute();
  }

  async findRequest(id: string): Promise<StoredSupportRequest | undefined> {
    const rows = await this.database.selectFrom('supportRequests').selectAll().where('id', '=', id).execute();
    return (await this.loadRelations(rows))[0];
  }

  async listRequests(filter: SupportRequestFilter, limit: number): Promise<StoredSupportRequest[]> {
    let query = this.database.selectFrom('supportRequests').selectAll();
    if (filter.userId) query = query.where('userId', '=', filter.userId);
    if (filter.status) query = query.where('status', '=', filter.status);
    if (filter.beforeSequenceNumber) query = query.where('sequenceNumber', '<', filter.beforeSequenceNumber);
    return this.loadRelations(await query.orderBy('sequenceNumber', 'desc').limit(limit).execute());
  }

  async updateStatus(id: string, status: TicketStatus): Promise<void> {
    await this.database.updateTable('supportRequests').set({ status }).where('id', '=', id).execute();
  }

  async insertReply(reply: StoredSupportReply): Promise<boolean> {
    const result = await this.database
      .with('insertedReply', (query) =>
        query
          .insertInto('supportReplies')
          .values(reply)
          .onConflict((conflict) => conflict.column('id').doNothing())
          .returning('requestId'),
      )
      .updateTable('supportRequests')
      .set({ status: 'closed' })
      .where('id', 'in', (query) => query.selectFrom('insertedReply').select('requestId'))
      .executeTakeFirstOrThrow();
    return result.numUpdatedRows === 1n;
  }

  private async loadRelations(
    rows: Selectable<SupportTables['supportRequests']>[],
  ): Promise<StoredSupportRequest[]> {
    if (rows.length === 0) return [];
    const requestIds = rows.map((row) => row.id);
    const userIds = rows.map((row) => row.userId);
    const [replies, senders] = await Promise.all([
      this.database
        .selectFrom('supportReplies')
        .select(['id', 'requestId', 'message', 'createdAt'])
        .where('requestId', 'in', requestIds)
        .orderBy('sequenceNumber')
        .execute(),
      this.database
        .selectFrom('users')
        .select(['id', 'email', 'displayName'])
        .where('id', 'in', userIds)
        .execute(),
    ]);
    return rows.map((row) => ({
      ...row,
      sender: senders.find((sender) => sender.id === row.userId) ?? null,
      replies: replies.filter((reply) => reply.requestId === row.id),
    }));
  }
}
