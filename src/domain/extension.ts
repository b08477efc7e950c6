export type ExtensionType = 'knowledgeBase' | 'mcpServer' | 'function';

export interface Extension {
  /** Unique within its site, and opaque outside the site's client. */
  id: string;
  type: ExtensionType;
  name: string;
  description: string;
  /** In the user's words. An extension that has one is listed, but never sent. */
  unavailableReason: string | null;
  /** A conversation enables at most one extension of each group. */
  exclusiveGroup: string | null;
}
