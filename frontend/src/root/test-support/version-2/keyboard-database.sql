CREATE TABLE learned_word (
  id INTEGER PRIMARY KEY,
  language TEXT NOT NULL,
  word TEXT NOT NULL,
  lower_word TEXT NOT NULL,
  search_key TEXT NOT NULL,
  source TEXT NOT NULL,
  count INTEGER NOT NULL,
  last_used INTEGER NOT NULL,
  is_accepted INTEGER NOT NULL,
  UNIQUE (lower_word, language, word, source)
);
CREATE TABLE bigram (
  language TEXT NOT NULL,
  prev TEXT NOT NULL,
  next TEXT NOT NULL,
  source TEXT NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (language, prev, next, source)
) WITHOUT ROWID;
CREATE TABLE touch_offset (
  language TEXT NOT NULL,
  letter TEXT NOT NULL,
  sample_count INTEGER NOT NULL,
  sum_x REAL NOT NULL,
  sum_y REAL NOT NULL,
  PRIMARY KEY (language, letter)
) WITHOUT ROWID;
CREATE TABLE expression (
  id INTEGER PRIMARY KEY,
  list TEXT NOT NULL,
  type TEXT NOT NULL,
  value TEXT NOT NULL,
  used_at INTEGER NOT NULL,
  UNIQUE (list, type, value)
);
CREATE TABLE emoji_tone (base TEXT PRIMARY KEY, variant TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE clip (text TEXT PRIMARY KEY, copied_at INTEGER NOT NULL, is_pinned INTEGER NOT NULL);
CREATE TABLE preference (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE counter (name TEXT PRIMARY KEY, value INTEGER NOT NULL) WITHOUT ROWID;
CREATE TABLE blocked_word (language TEXT NOT NULL, word TEXT NOT NULL, PRIMARY KEY (language, word)) WITHOUT ROWID;

INSERT INTO learned_word VALUES
  (1, 'en', 'Café', 'café', 'cafe', 'typed', 4, 1799055000000, 1),
  (2, '*', 'Okafor', 'okafor', 'okafor', 'contacts', 1, 1799055060000, 0);
INSERT INTO bigram VALUES ('en', 'the', 'café', 'typed', 3);
INSERT INTO touch_offset VALUES ('en', 'e', 12, 1.5, -0.75);
INSERT INTO expression VALUES
  (1, 'recent', 'emoji', '🎉', 1799055000000),
  (2, 'favorite', 'gif', '{"formatVersion":1,"item":{"id":"thanks","type":"gif","url":"/stickers-gifs/full/thanks.gif","previewUrl":"/stickers-gifs/preview/thanks.gif","mimeType":"image/gif","width":320,"height":240,"title":"Thanks!","altText":"Folded hands"}}', 1799055060000);
INSERT INTO emoji_tone VALUES ('👍', '👍🏾');
INSERT INTO clip VALUES ('12 Harbour Road', 1799055000000, 1);
INSERT INTO preference VALUES
  ('heightScale', '1.15'),
  ('landscapeHeightScale', '0.9'),
  ('fontStyle', '"script"'),
  ('currentLanguage', '"es"'),
  ('incognito', 'true'),
  ('oneHandedSide', '"left"'),
  ('splitLayout', 'true'),
  ('clipboardHistory', 'true'),
  ('voiceNoticeLanguages', '["ps"]');
INSERT INTO counter VALUES ('revision', 7), ('lastOperation', 1799055060000);
INSERT INTO blocked_word VALUES ('en', 'London');

PRAGMA user_version = 2;
