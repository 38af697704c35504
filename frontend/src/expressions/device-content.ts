import { ArtCollection } from './art/art-collection';
import { EmojiCollection } from './emoji/emoji-collection';

/** The content that ships with the app. Each collection loads on first use and is released with this object. */
export class DeviceContent {
  private emojiCollection?: EmojiCollection;
  private artCollection?: ArtCollection;

  constructor(private readonly systemEmojiVersion: number) {}

  getEmoji(): EmojiCollection {
    this.emojiCollection ??= new EmojiCollection(this.systemEmojiVersion);
    return this.emojiCollection;
  }

  getArt(): ArtCollection {
    this.artCollection ??= new ArtCollection(this.systemEmojiVersion);
    return this.artCollection;
  }
}
