// Describes a screen to the navigators and to the links.
import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from '../../ui/routes';

export type Routes = {
  [Name in ScreenName]?: { path: string; component: ComponentType<ScreenProps<Name>> };
};
