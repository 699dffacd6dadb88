// Shares a picture of a view through the system's share sheet.
import { shareAsync } from 'expo-sharing';
import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareOutcome } from './shareText';

export async function sharePicture(view: ComponentRef<typeof View>, fileName: string): Promise<ShareOutcome> {
  // iOS's default way of drawing fails on a view that is several screens tall.
  const file = await captureRef(view, { format: 'png', fileName, useRenderInContext: true });
  await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png' });
  return 'shared';
}
