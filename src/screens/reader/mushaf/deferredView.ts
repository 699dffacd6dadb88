// The mushaf view brings the list of 604 images with it, so it loads only for those who use it.
import { onDemand } from '../../../ui/onDemand';

export const MushafView = onDemand(async () => (await import('./MushafView')).MushafView);
