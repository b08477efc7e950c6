import { z } from 'zod';

import { type Accent, ACCENTS, type Preferences } from '@/domain/preferences';

import { callRoute } from './call-route';
import type { RestApi } from './rest-api';

const PREFERENCES_ROUTE = 'mwai/v1/workspace/prefs';

const ACCENT_KEYS: Record<Accent, string> = {
  a1: 'blue',
  a2: 'brass',
  a3: 'teal',
  a4: 'rose',
  a5: 'violet',
};

const preferencesSchema = z
  .object({ prefs: z.object({ theme: z.enum(['light', 'dark']), accent: z.string() }) })
  .transform(({ prefs }): Preferences => ({
    theme: prefs.theme,
    // The plugin stores any key, and its own interface shows an unknown one as blue.
    accent: ACCENTS.find((accent) => ACCENT_KEYS[accent] === prefs.accent) ?? 'a1',
  }));

export function fetchPreferences(api: RestApi): Promise<Preferences> {
  return callRoute(api, { route: PREFERENCES_ROUTE }, preferencesSchema);
}

/** The plugin ignores the theme `system` and keeps its previous value. */
export function savePreferences(
  api: RestApi,
  { theme, accent }: Preferences,
): Promise<Preferences> {
  const body = { theme, accent: ACCENT_KEYS[accent] };
  return callRoute(api, { route: PREFERENCES_ROUTE, body }, preferencesSchema);
}
