/** A run of text with one style. Spans are flat, because each style pair is its own font file. */
export interface Span {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isStruck: boolean;
  isCode: boolean;
  url: string | null;
}

export interface TextBlock {
  kind: 'text';
  /** 1 to 6, or null for a paragraph. */
  headingLevel: number | null;
  spans: Span[];
}

export interface ImageBlock {
  kind: 'image';
  url: string;
  description: string;
}

export interface CodeBlock {
  kind: 'code';
  language: string;
  /** Includes the line feed of the last line. */
  code: string;
  /** True at the end of a streaming reply, where `code` can still grow. */
  isStreaming: boolean;
}

export interface QuoteBlock {
  kind: 'quote';
  blocks: Block[];
}

export interface ListItem {
  /** Null unless the item is a task. */
  isChecked: boolean | null;
  /** The number of lists around the item's own list. */
  depth: number;
  blocks: Block[];
}

export interface ListBlock {
  kind: 'list';
  /** Null for a bullet list. */
  startNumber: number | null;
  items: ListItem[];
}

export interface TableColumn {
  alignment: 'left' | 'center' | 'right' | null;
  /** In points at the default text size. */
  minWidth: number;
  /** The width that the longest cell needs to stay on one line, up to a limit. */
  preferredWidth: number;
}

/** The spans of each cell. */
export type TableRow = Span[][];

export interface TableBlock {
  kind: 'table';
  columns: TableColumn[];
  /** The first row is the header. */
  rows: TableRow[];
}

export type Block =
  TextBlock | ImageBlock | CodeBlock | QuoteBlock | ListBlock | TableBlock | { kind: 'rule' };
