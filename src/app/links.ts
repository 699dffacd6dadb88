// The app's links, the same on the web and under its URL scheme.
import type { LinkingOptions } from '@react-navigation/native';
import { openedLinks } from '../device/openedLinks';
import { LINK_PREFIX } from '../domain/links';
import { stackScreens, tabScreens } from './screenList';

const pathsOf = (screens: typeof tabScreens): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  ...openedLinks,
  prefixes: [LINK_PREFIX],
  config: { screens: { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(stackScreens) } },
};
