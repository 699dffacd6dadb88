// Downloads a picture of a view. The browser itself lays the text out, so the Arabic is shaped as on screen.
import { domToPng } from 'modern-screenshot';
import type * as phone from './sharePicture';

const WIDTH = 1080;

export const sharePicture: typeof phone.sharePicture = async (view, fileName) => {
  const element = view as unknown as HTMLElement;
  const link = document.createElement('a');
  link.href = await domToPng(element, { scale: WIDTH / element.offsetWidth });
  link.download = `${fileName}.png`;
  link.click();
  return 'downloaded';
};
