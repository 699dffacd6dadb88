// Sorts the routes into the tab bar's screens and the stack's.
import type { ComponentType } from 'react';
import type { IconName } from '../ui/Icon';
import type { TabName } from '../ui/routes';
import { routes } from './routes';

export const tabIcons: Record<TabName, IconName> = {
  Home: 'home-outline',
  Quran: 'book-outline',
  Library: 'headset-outline',
  Dhikr: 'flower-outline',
  More: 'grid-outline',
};

const all = Object.entries(routes).map(([name, { path, component }]) => ({
  name,
  path,
  component: component as ComponentType,
}));

export const tabScreens = Object.keys(tabIcons).flatMap((tab) => all.filter(({ name }) => name === tab));
export const stackScreens = all.filter(({ name }) => !(name in tabIcons));
