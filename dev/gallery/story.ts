import type { ReactNode } from 'react';

/** One state of a view. A file in stories/ exports `stories`, keyed by kebab-case name. */
export interface Story {
  /** `screen` fills the window, `sheet` sits in a bottom sheet, `content` scrolls with padding. */
  frame: 'screen' | 'sheet' | 'content';
  render: () => ReactNode;
}

export type Stories = Record<string, Story>;

export function doNothing(): void {}
