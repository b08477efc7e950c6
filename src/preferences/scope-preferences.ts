import { z } from 'zod';

import { ACCENTS, type Preferences, THEME_MODES } from '@/domain/preferences';

const FIELDS = ['theme', 'accent'] as const;

const preferencesSchema = z.object({ theme: z.enum(THEME_MODES), accent: z.enum(ACCENTS) });

export const scopePreferencesSchema = z.object({
  appearance: preferencesSchema,
  /** What the site held at the last exchange. */
  siteValues: preferencesSchema.partial(),
  /** Changed on this device and not yet stored by the site. */
  unsavedFields: z.array(z.enum(FIELDS)),
  hasSaveFailed: z.boolean(),
  defaultModel: z.object({ kind: z.enum(['server', 'local']), id: z.string() }).optional(),
});

export type ScopePreferences = z.infer<typeof scopePreferencesSchema>;

/** `themeUnsupported`: the site has no System theme, so that choice stays on this device. */
export type SyncState = 'synced' | 'saveFailed' | 'themeUnsupported';

export function createScopePreferences(appearance: Preferences): ScopePreferences {
  return { appearance, siteValues: {}, unsavedFields: [], hasSaveFailed: false };
}

export function applyLocalChange(
  record: ScopePreferences,
  change: Partial<Preferences>,
): ScopePreferences {
  return {
    ...record,
    appearance: { ...record.appearance, ...change },
    unsavedFields: FIELDS.filter(
      (field) => field in change || record.unsavedFields.includes(field),
    ),
  };
}

/**
 * Adopts a value only when it changed on the site and has no unsaved change here. A local value
 * that the site cannot store therefore lasts until the site's own value changes.
 */
export function applyFetchedValues(
  record: ScopePreferences,
  siteValues: Partial<Preferences>,
): ScopePreferences {
  function selectValue<Field extends keyof Preferences>(field: Field): Preferences[Field] {
    const isAdopted =
      siteValues[field] !== record.siteValues[field] && !record.unsavedFields.includes(field);
    return (isAdopted ? siteValues[field] : undefined) ?? record.appearance[field];
  }
  return {
    ...record,
    siteValues,
    appearance: { theme: selectValue('theme'), accent: selectValue('accent') },
  };
}

/** A field that changed again while `sentValues` was in flight stays unsaved. */
export function applySavedValues(
  record: ScopePreferences,
  sentValues: Preferences,
  siteValues: Partial<Preferences>,
): ScopePreferences {
  const unsavedFields = FIELDS.filter((field) => record.appearance[field] !== sentValues[field]);
  return { ...record, siteValues, unsavedFields, hasSaveFailed: false };
}

export function getSyncState(record: ScopePreferences): SyncState {
  if (record.hasSaveFailed) return 'saveFailed';
  const isSystemLocal =
    record.appearance.theme === 'system' &&
    !record.unsavedFields.includes('theme') &&
    (record.siteValues.theme ?? 'system') !== 'system';
  return isSystemLocal ? 'themeUnsupported' : 'synced';
}
