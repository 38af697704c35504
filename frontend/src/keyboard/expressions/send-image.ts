import { copyImage, getImageFailure, type ImageSource } from '@/expressions/image-files';
import type { KeyboardServices } from '@/services';

export type SendOutcome =
  | 'sent'
  | 'linkCopied'
  | 'imageCopied'
  /** The focus moved to another field during the download. */
  | 'cancelled'
  | 'needsFullAccess'
  | 'offline'
  | 'storageFull'
  | 'failed';

function isMimeTypeAccepted(mimeType: string, acceptedMimeTypes: readonly string[]): boolean {
  const patterns = [mimeType, mimeType.replace(/\/.*/, '/*'), '*/*'];
  return acceptedMimeTypes.some((acceptedMimeType) => patterns.includes(acceptedMimeType.toLowerCase()));
}

/** Commits the image to the focused field as rich content. If the field does not take it, copies it instead. */
export async function sendImage(services: KeyboardServices, source: ImageSource): Promise<SendOutcome> {
  const host = services.textInputHost;
  let hasFieldChanged = false;
  const unsubscribe = host.subscribe(({ type }) => {
    hasFieldChanged ||= type === 'fieldStart' || type === 'fieldEnd';
  });
  try {
    if (isMimeTypeAccepted(source.mimeType, host.getFocusedField()?.acceptedMimeTypes ?? [])) {
      const file = await source.getFile();
      if (hasFieldChanged) return 'cancelled';
      if (await host.commitContent(file)) return 'sent';
    }
    return host.getEnvironment().hasFullAccess
      ? await copyImage(services.clipboard, source)
      : 'needsFullAccess';
  } catch (error) {
    return getImageFailure(error);
  } finally {
    unsubscribe();
  }
}
