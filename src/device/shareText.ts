// Hands text to the system's share sheet.
import { Share } from 'react-native';

export type ShareOutcome = 'shared' | 'cancelled' | 'copied' | 'downloaded';

export async function shareText(message: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
