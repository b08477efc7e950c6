import type { JsonValue } from '../json';
import { readText } from './json-values';
import { formatInlineText } from './visible-text';

const STATUS_LABELS = new Map([
  ['draft', 'Draft'],
  ['auto-draft', 'Draft'],
  ['pending', 'Pending review'],
  ['private', 'Private'],
  ['future', 'Scheduled'],
  ['publish', 'Published'],
  ['trash', 'In the trash'],
]);

/** WordPress's `sanitize_key`, under which " Publish!" is `publish`. */
export function readKey(value: JsonValue | undefined): string {
  return readText(value)
    .toLowerCase()
    .replace(/[^a-z0-9_-]/g, '');
}

/** WordPress stores an empty status as `draft`. */
export function readStatus(value: JsonValue | undefined): string {
  return readKey(value) || 'draft';
}

export function isDraftStatus(status: string): boolean {
  return ['draft', 'auto-draft', 'pending'].includes(status);
}

/** A plugin can register a public status, so every status that is not known to be hidden counts. */
export function isPublicStatus(status: string): boolean {
  return !isDraftStatus(status) && status !== 'private' && status !== 'trash';
}

export function formatStatus(status: string): string {
  return STATUS_LABELS.get(status) ?? formatInlineText(status);
}
