import { DEFAULT_PARTS } from './artwork/avatar-parts';
import { deleteAvatar, getSelectedAvatar, saveAvatar } from './avatars-store';

const [FIRST, SECOND] = ['first', 'second'].map((id) => ({
  id,
  parts: DEFAULT_PARTS,
  createdAt: '2026-01-01T00:00:00Z',
}));
const LIBRARY = { avatars: [FIRST, SECOND], selectedId: 'second' };

test('an edited avatar keeps its index and becomes the selected one', () => {
  const editedAvatar = { ...FIRST, parts: { ...DEFAULT_PARTS, hair: 'bob' } };

  expect(saveAvatar(LIBRARY, editedAvatar)).toEqual({ avatars: [editedAvatar, SECOND], selectedId: 'first' });
});

test('deleting the selected avatar selects the first one', () => {
  expect(getSelectedAvatar(deleteAvatar(LIBRARY, 'second'))).toBe(FIRST);
});
