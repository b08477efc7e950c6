import type { Failure } from '@/domain/failure';
import type { Site } from '@/domain/site';

export interface SiteStatus {
  label: string;
  color: 'success' | 'warning' | 'textSecondary';
  /** The cause and next step, when the latest sync failed. */
  failureDetail?: string;
}

interface SiteConnectivity {
  isOnline: boolean;
  isSyncing?: boolean;
  syncFailure?: Failure;
}

export function getSiteStatus(site: Site, connectivity: SiteConnectivity): SiteStatus {
  const { isOnline, isSyncing, syncFailure } = connectivity;
  if (site.needsRescan) return { label: 'Scan a new code to reconnect', color: 'warning' };
  if (!isOnline) return { label: 'Offline', color: 'textSecondary' };
  if (isSyncing) return { label: 'Checking…', color: 'textSecondary' };
  if (!syncFailure) return { label: 'Connected', color: 'success' };
  return { label: syncFailure.title, color: 'warning', failureDetail: syncFailure.detail };
}
