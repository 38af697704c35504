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

/** Only pictures have the Emoji version that they need and their width in emoji. */
export type ArtRecord = [text: string, label: string, version?: number, columnCount?: number];

/** The format of art.generated.json. */
export type ArtData = { id: ArtCategoryId; kind: ArtKind; records: ArtRecord[] }[];
