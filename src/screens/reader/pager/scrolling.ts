// What the Reader's scroll views need from the platform: snapping to pages, and holding still when content is added above.
import type { ScrollViewInstance, ScrollViewProps, ViewProps, ViewStyle } from 'react-native';

export const pagerProps: ScrollViewProps = { pagingEnabled: true };
export const pagerCellStyle: ViewStyle = {};
/** For the row that holds the leaves. */
export const stripStyle: ViewStyle = {};
/** For a scroll view on a leaf: leaves sideways swipes to the pager. */
export const uprightStyle: ViewStyle = {};
/** Keeps screen readers and the keyboard out of a neighbouring leaf. */
export const neighbourProps: ViewProps = { 'aria-hidden': true };

export const anchoredProps: ScrollViewProps = { maintainVisibleContentPosition: { minIndexForVisible: 0 } };

/** Called once `height` has been added above what is in view. On phones `anchoredProps` has seen to it. */
export function holdStill(_scroller: ScrollViewInstance, _height: number): void {}

/** Leaves two-finger gestures to the app. */
export const pinchableStyle: ViewStyle = {};
