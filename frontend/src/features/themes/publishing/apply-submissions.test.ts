import type { Submission } from '@keyloom/contracts/market';
import type { Theme } from '@keyloom/contracts/theme';

import { PHOTO_THEME } from '../test-support/photo-theme';
import { applySubmissions } from './apply-submissions';

const SUBMISSION: Submission = {
  remoteId: 't_81',
  name: 'Beach',
  status: 'published',
  rejectionReason: null,
};
const PUBLISHED_THEME: Theme = { ...PHOTO_THEME, publishState: 'published', remoteId: 't_81' };
const STATE = { themeId: 'beach', themes: [PUBLISHED_THEME] };

test('a theme that the account no longer has in the market is unpublished', () => {
  expect(applySubmissions(STATE, []).themes).toMatchObject([{ publishState: 'local' }]);
});

test("returning to the creator's account restores the status", () => {
  expect(applySubmissions(applySubmissions(STATE, []), [SUBMISSION])).toEqual(STATE);
});

test('a theme whose upload was refused stays rejected', () => {
  const state = { ...STATE, themes: [{ ...PHOTO_THEME, publishState: 'rejected' as const }] };

  expect(applySubmissions(state, [])).toBe(state);
});

test('unchanged submissions leave the state as it is, so nothing is written', () => {
  expect(applySubmissions(STATE, [SUBMISSION])).toBe(STATE);
});
