/** The stored, unrendered state of a post, which the approval sheet compares a change against. */
export interface Post {
  id: number;
  title: string;
  content: string;
  excerpt: string;
  slug: string;
  /** A WordPress status, such as `draft`, `publish` or `trash`. */
  status: string;
  url: string;
  /** Opaque; differs after every edit. */
  modifiedAt: string;
}
