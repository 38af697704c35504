export type ArtKind = 'picture' | 'face' | 'symbol';

export type ArtCategoryId =
  | `${'love' | 'message' | 'party' | 'nature' | 'thing'}Pictures`
  | `${'happy' | 'love' | 'greeting' | 'sad' | 'angry' | 'surprised' | 'animal'}Faces`
  | 'stars'
  | 'arrows'
  | 'shapes'
  | 'music'
  | 'signs'
  | 'math'
  | 'numbers'
  | 'letters'
  | 'currency'
  | 'punctuation'
  | 'lines';

/** Pictures and faces have an emoji of their meaning; pictures also the Emoji version that they need and their width. */
export type ArtRecord = [text: string, label: string, emoji?: string, version?: number, columnCount?: number];

/** The format of art.generated.json. */
export type ArtData = { id: ArtCategoryId; kind: ArtKind; records: ArtRecord[] }[];
