import type { SearchResult } from '@/db/search';
import { DEVICE_SCOPE } from '@/domain/scope';
import { SearchView, type SearchViewProps } from '@/features/search/SearchView';

import { LONG_FOLDERS, TODAY } from '../conversation-list-fixtures';
import { HARBOR_BAKERY } from '../site-fixtures';
import { doNothing, type Stories, type Story } from '../story';

function createResult(title: string, text: string, fields: Partial<SearchResult>): SearchResult {
  return {
    conversationId: title,
    scope: HARBOR_BAKERY.id,
    title,
    folderName: null,
    date: new Date(2026, 0, 2),
    message: { id: title, role: 'assistant', text },
    ...fields,
  };
}

const RESULTS = [
  createResult(
    'Wholesale invoice reminder',
    'Here is a draft.\n\n> Hello Sam, this is a friendly note that the **invoice** for December is due on Friday, with the order sheet attached as usual.',
    { folderName: 'Orders', date: new Date(2026, 0, 10) },
  ),
  createResult(
    'Catering page rewrite',
    'In the last section, say that we send one invoice a month to regular customers, not one per delivery.',
    { folderName: 'Blog', date: new Date(2026, 0, 4) },
  ),
  createResult('Supplier notes', '- Ask the mill to put both deliveries on the same invoice.', {
    scope: DEVICE_SCOPE,
  }),
  createResult('Invoices for 2025', '', { message: null, date: new Date(2025, 11, 30) }),
];

const LONG_RESULTS = [
  createResult(
    'Every invoice that the wholesale customers have not paid since the spring',
    'お世話になっております。先月分のご注文について、明日までに請求書（invoice）をお送りしますので、ご確認をお願いいたします。',
    { scope: DEVICE_SCOPE, folderName: LONG_FOLDERS[0]!.name },
  ),
  createResult(
    'تذكير بالفاتورة',
    'مرحبًا، نود تذكيركم بأن invoice شهر ديسمبر مستحقة يوم الجمعة القادم.',
    {
      folderName: LONG_FOLDERS[1]!.name,
    },
  ),
];

function createSearchStory(query: string, props: Partial<SearchViewProps> = {}): Story {
  const render = () => (
    <SearchView
      answeredQuery={query}
      hasMoreResults={false}
      hasReadError={false}
      isSearching={false}
      onCancel={doNothing}
      onEndReached={doNothing}
      onOpen={doNothing}
      onQueryChange={doNothing}
      onRetry={doNothing}
      query={query}
      results={[]}
      siteLabel={HARBOR_BAKERY.label}
      today={TODAY}
      {...props}
    />
  );
  return { frame: 'screen', render };
}

export const stories: Stories = {
  start: createSearchStory(''),
  searching: createSearchStory('invoice', { answeredQuery: '', isSearching: true }),
  results: createSearchStory('invoice', { results: RESULTS }),
  'long-text': createSearchStory('invoice', { results: LONG_RESULTS, hasMoreResults: true }),
  sidebar: createSearchStory('invoice', {
    results: RESULTS,
    isSidebar: true,
    selectedConversationId: RESULTS[0]!.conversationId,
  }),
  'no-results': createSearchStory('croquembouche'),
  error: createSearchStory('invoice', { hasReadError: true }),
};
