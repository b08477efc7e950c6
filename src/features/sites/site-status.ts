import type { Failure } from '@/domain/failure';
import type { Site } from '@/domain/site';

export interface SiteStatus {
  label: string;
  color: 'success' | 'warning' | 'textSecondary';
  /** The cause and next step, when the site could not be reached. */
  detail?: string;
}

export function getSiteStatus(site: Site, isOnline: boolean, syncFailure?: Failure): SiteStatus {
  if (site.needsRescan) return { label: 'Scan a new code to reconnect', color: 'warning' };
  if (!isOnline) return { label: 'Offline', color: 'textSecondary' };
  if (syncFailure)
    return { label: syncFailure.title, color: 'warning', detail: syncFailure.detail };
  return { label: 'Connected', color: 'success' };
}
