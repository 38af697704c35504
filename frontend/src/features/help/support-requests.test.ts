import { mergeRequests } from './support-requests';
import type { SupportRequest } from './support-store';

const FAILED_REQUEST: SupportRequest = {
  id: 'first',
  userId: 'writer',
  topic: 'typing',
  message: 'Hello',
  status: 'failed',
  createdAt: '2026-01-02T00:00:00Z',
};

test('a failed request that the server did receive is listed once, as sent', () => {
  const { id, topic, message, createdAt } = FAILED_REQUEST;

  const items = mergeRequests([FAILED_REQUEST], [{ id, topic, message, createdAt, replies: [] }]);

  expect(items.map((item) => [item.id, item.failedRequest])).toEqual([['first', undefined]]);
});

test("local requests and other devices' requests are listed newest first", () => {
  const thread = {
    id: 'second',
    topic: 'idea',
    message: 'Hi',
    createdAt: '2026-01-03T00:00:00Z',
    replies: [],
  };

  expect(mergeRequests([FAILED_REQUEST], [thread]).map((item) => item.id)).toEqual(['second', 'first']);
});
