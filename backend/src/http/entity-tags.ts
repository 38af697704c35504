import type { FastifyReply } from 'fastify';

/**
 * Sets `contentHash` as the ETag of a response that caches must revalidate.
 * Returns true when the request's If-None-Match shows that the client already has this content.
 */
export function applyEntityTag(reply: FastifyReply, contentHash: string): boolean {
  const entityTag = `"${contentHash}"`;
  reply.headers({ etag: entityTag, 'cache-control': 'public, no-cache' });
  // A substring test also matches a list of tags, and a tag that a compressing proxy has marked as weak.
  return reply.request.headers['if-none-match']?.includes(entityTag) ?? false;
}
