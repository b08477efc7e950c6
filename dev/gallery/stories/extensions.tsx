import type { Extension } from '@/domain/extension';
import type { SiteTool } from '@/domain/tool-call';
import { ExtensionsView, type ExtensionsViewProps } from '@/features/extensions/ExtensionsView';
import { createUnreachableError, CREDENTIAL_REJECTED_FAILURE } from '@/site/http/site-failures';

import { HARBOR_BAKERY } from '../../sites/content/seeds';
import { SITE_TOOLS } from '../../sites/content/site-tools';
import { doNothing, type Stories, type Story } from '../story';

const extensions: Extension[] = HARBOR_BAKERY.extensions.map((extension) => ({
  ...extension,
  unavailableReason: null,
  exclusiveGroup: null,
}));

const restrictedExtensions: Extension[] = extensions.map((extension) =>
  extension.type === 'knowledgeBase'
    ? { ...extension, exclusiveGroup: 'knowledge' }
    : { ...extension, unavailableReason: 'AI Engine would run it without asking you first.' },
);

const tools: SiteTool[] = SITE_TOOLS.map((tool) => ({ ...tool, unavailableReason: null }));

const unavailableTool: SiteTool = {
  name: 'shop_get_and_archive_abandoned_baskets_older_than_a_month',
  description: 'Lists abandoned baskets.',
  mutating: true,
  isDestructive: false,
  unavailableReason: 'Its plugin doesn’t say whether it changes your site.',
};

function createStory(props: Partial<ExtensionsViewProps>): Story {
  return {
    frame: 'screen',
    render: () => (
      <ExtensionsView
        catalog={{ extensions, tools }}
        failure={undefined}
        isOnline
        isRefreshing={false}
        onRefresh={doNothing}
        onRescan={doNothing}
        siteLabel="Harbor Bakery"
        {...props}
      />
    ),
  };
}

export const stories: Stories = {
  list: createStory({}),
  unavailable: createStory({ catalog: { extensions: restrictedExtensions, tools: [] } }),
  'tools-only': createStory({ catalog: { extensions: [], tools: [unavailableTool, ...tools] } }),
  empty: createStory({ catalog: { extensions: [], tools: [] } }),
  loading: createStory({ catalog: undefined }),
  offline: createStory({ isOnline: false }),
  unreachable: createStory({
    failure: createUnreachableError('https://harborbakery.example').failure,
  }),
  revoked: createStory({ failure: CREDENTIAL_REJECTED_FAILURE }),
};
