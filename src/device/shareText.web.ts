// Hands text to the browser's share sheet. Most desktop browsers have none, so there it is copied.
import { copyText } from './clipboard';
import type * as phone from './shareText';

export const shareText: typeof phone.shareText = async (text) => {
  if (!navigator.share) return copyText(text);
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
};
