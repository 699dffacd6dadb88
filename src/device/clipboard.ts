// Puts text on the clipboard.
import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<'copied'> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  return 'copied';
}
