import type { Site } from '@/domain/site';
import { getSiteStatus } from '@/features/sites/site-status';
import { type SiteEntry, SitesView } from '@/features/sites/SitesView';

import { HARBOR_BAKERY } from '../site-fixtures';
import { doNothing, type Stories, type Story } from '../story';

const TRAIL_JOURNAL: Site = {
  ...HARBOR_BAKERY,
  id: 'trail-journal',
  label: 'Trail Journal',
  baseUrl: 'https://trails.example/blog',
  cmsVersion: null,
  needsRescan: true,
};

const LONG_NAMED_SITES: Site[] = [
  {
    ...HARBOR_BAKERY,
    label: 'The Saltwick and District Historical Society’s Quarterly Journal',
    baseUrl: 'https://journal.saltwick-and-district-historical-society.example/members/archive',
  },
  { ...HARBOR_BAKERY, id: 'arabic', label: 'مخبز الميناء للخبز والمعجنات الطازجة' },
];

function createEntries(sites: Site[], isOnline: boolean): SiteEntry[] {
  return sites.map((site, index) => ({
    site,
    status: getSiteStatus(site, { isOnline }),
    isActive: index === 0,
  }));
}

function createSitesStory(entries: SiteEntry[] | undefined): Story {
  const render = () => (
    <SitesView
      entries={entries}
      onAdd={doNothing}
      onBack={doNothing}
      onSelect={doNothing}
      onShowOptions={doNothing}
    />
  );
  return { frame: 'screen', render };
}

export const stories: Stories = {
  list: createSitesStory(createEntries([HARBOR_BAKERY, TRAIL_JOURNAL], true)),
  'offline-long-names': createSitesStory(createEntries(LONG_NAMED_SITES, false)),
  empty: createSitesStory([]),
  loading: createSitesStory(undefined),
};
