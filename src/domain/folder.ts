import type { Scope } from './scope';

export interface Folder {
  id: string;
  scope: Scope;
  name: string;
  order: number;
}
