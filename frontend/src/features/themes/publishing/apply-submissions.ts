import type { Submission } from '@keyloom/contracts/market';
import type { Theme } from '@keyloom/contracts/theme';

import type { ThemeState } from '../theme-store';
import { getPublishFields, UNPUBLISHED_FIELDS } from './publish-handler';

function applyToTheme(theme: Theme, submissions: readonly Submission[]): Theme {
  const { origin, remoteId, publishState } = theme;
  if (origin !== 'own' || remoteId === undefined) return theme;
  const submission = submissions.find((candidate) => candidate.remoteId === remoteId);
  // The id stays: if another account sent the theme, signing in to it restores the status.
  const fields = submission ? getPublishFields(submission) : { ...UNPUBLISHED_FIELDS, remoteId };
  return fields.publishState === publishState ? theme : { ...theme, ...fields };
}

/** Gives each sent theme its status in the account's `submissions`. A theme that they lack is unpublished. */
export function applySubmissions(state: ThemeState, submissions: readonly Submission[]): ThemeState {
  const themes = state.themes.map((theme) => applyToTheme(theme, submissions));
  return themes.some((theme, index) => theme !== state.themes[index]) ? { ...state, themes } : state;
}
