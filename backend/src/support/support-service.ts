import type { Page, PageQuery } from '@keyloom/contracts/api';
import type { SupportTicket, TicketStatus } from '@keyloom/contracts/support';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/http-error';
import { createPage, decodeCursor } from '../http/pagination';
import { composeMail } from '../mail/compose-mail';
import type { NewSupportRequest, StoredSupportRequest, SupportRequestFilter } from './support-repository';

const sequenceNumberSchema = z.int32().positive();

function convertToTicket(request: StoredSupportRequest): SupportTicket {
  return {
    id: request.id,
    topic: request.topic,
    message: request.message,
    status: request.status,
    senderName: request.sender?.displayName ?? null,
    diagnostics: request.diagnostics,
    createdAt: request.createdAt.toISOString(),
    replies: request.replies.map(({ id, message, createdAt }) => ({
      id,
      message,
      createdAt: createdAt.toISOString(),
    })),
  };
}

function createKeyReuseError(): HttpError {
  return new HttpError(
    409,
    'idempotency_key_reused',
    'Idempotency-Key was already used with different content.',
  );
}

export class SupportService {
  constructor(
    private readonly dependencies: AppDependencies,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Repeating a submission with the same `id` and content stores no second request. */
  async submitRequest(submission: Omit<NewSupportRequest, 'createdAt'>): Promise<void> {
    const { repositories, getCurrentTime } = this.dependencies;
    if (await repositories.support.insertRequest({ ...submission, createdAt: getCurrentTime() })) return;

    const { topic, message } = await this.getRequest(submission.id);
    if (topic !== submission.topic || message !== submission.message) throw createKeyReuseError();
    // A sender who signed in between two attempts expects a reply.
    if (submission.userId) await repositories.support.assignSender(submission.id, submission.userId);
  }

  async listTickets(
    filter: SupportRequestFilter,
    { cursor, limit }: PageQuery,
  ): Promise<Page<SupportTicket>> {
    const requests = await this.dependencies.repositories.support.listRequests(
      { ...filter, beforeSequenceNumber: decodeCursor(cursor, sequenceNumberSchema) },
      limit + 1,
    );
    const page = createPage(requests, limit, (request) => request.sequenceNumber);
    return { ...page, items: page.items.map(convertToTicket) };
  }

  async getTicket(id: string): Promise<SupportTicket> {
    return convertToTicket(await this.getRequest(id));
  }

  async updateStatus(id: string, status: TicketStatus): Promise<SupportTicket> {
    await this.dependencies.repositories.support.updateStatus(id, status);
    return this.getTicket(id);
  }

  /** Closes the request and mails its sender. Repeating a reply with the same `id` changes nothing. */
  async addReply(requestId: string, id: string, message: string): Promise<SupportTicket> {
    const { repositories, getCurrentTime } = this.dependencies;
    const { sender } = await this.getRequest(requestId);
    if (!sender) {
      throw new HttpError(
        409,
        'sender_signed_out',
        `Support request ${requestId} has no account to reply to.`,
      );
    }
    if (await repositories.support.insertReply({ id, requestId, message, createdAt: getCurrentTime() })) {
      await this.notifySender(sender.email, message);
    }

    const ticket = await this.getTicket(requestId);
    if (!ticket.replies.some((reply) => reply.id === id && reply.message === message))
      throw createKeyReuseError();
    return ticket;
  }

  private async getRequest(id: string): Promise<StoredSupportRequest> {
    const request = await this.dependencies.repositories.support.findRequest(id);
    if (!request) throw new HttpError(404, 'not_found', `Support request ${id} does not exist.`);
    return request;
  }

  /** The stored reply is readable in the app, so a mail failure does not fail the request. */
  private async notifySender(email: string, reply: string): Promise<void> {
    const mail = composeMail({
      to: email,
      subject: 'Keyloom support replied to you',
      introduction: 'We replied to your support request:',
      highlight: reply,
      highlightKind: 'quotation',
      footnote: 'You can also read this in Keyloom, under Help and then My requests.',
    });
    await this.dependencies.mailer
      .sendMail(mail)
      .catch((error: unknown) => this.logger.warn({ err: error }, 'support reply notification failed'));
  }
}
