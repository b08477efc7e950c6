export interface ModelRef {
  kind: 'server' | 'local';
  id: string;
}

export interface ServerModel {
  /** Unique within its site, and opaque outside the site's client. */
  id: string;
  provider: string;
  name: string;
  supportsImages: boolean;
  supportsVision: boolean;
  supportsTools: boolean;
}

export function isSameModel(first: ModelRef | null, second: ModelRef | null): boolean {
  return first?.kind === second?.kind && first?.id === second?.id;
}
