import type { ConversationSummary } from '@/db/conversation-list';
import type { CountedFolder } from '@/db/folders';

import { HARBOR_BAKERY } from './site-fixtures';

const scope = HARBOR_BAKERY.id;

export const TODAY = new Date(2026, 0, 11);

export const FOLDERS: CountedFolder[] = [
  { id: 'blog', scope, name: 'Blog', order: 0, conversationCount: 12 },
  { id: 'orders', scope, name: 'Orders', order: 1, conversationCount: 1 },
  { id: 'seo', scope, name: 'SEO', order: 2, conversationCount: 0 },
];

export const LONG_FOLDERS: CountedFolder[] = [
  { ...FOLDERS[0]!, name: 'Wholesale customers, standing orders and delivery rounds' },
  { ...FOLDERS[1]!, name: 'طلبات الجملة والفواتير', conversationCount: 1280 },
];

function createSummary(
  title: string,
  modelName: string,
  updatedAt: string,
  fields: Partial<ConversationSummary> = {},
): ConversationSummary {
  const modelRef = { kind: 'server', id: modelName } as const;
  const defaults = { id: title, scope, folderId: null, modelRef };
  return { ...defaults, title, modelName, updatedAt: new Date(updatedAt), ...fields };
}

const blog = { folderId: 'blog' };
const orders = { folderId: 'orders' };
const local = { modelRef: { kind: 'local', id: 'qwen' } } as const;

export const CONVERSATIONS = [
  createSummary('Winter menu announcement', 'Claude Sonnet', '2026-01-11T09:41', blog),
  createSummary('Why did traffic dip last week?', 'GPT-5', '2026-01-11T08:15', { folderId: 'seo' }),
  createSummary('Sourdough photo captions', 'Gemini Flash', '2026-01-11T07:02'),
  createSummary('Wholesale invoice reminder', 'Claude Sonnet', '2026-01-10T16:20', orders),
  createSummary('Notes from the train', 'Qwen3.5 2B', '2026-01-10T08:05', local),
  createSummary('Alt text for the gallery', 'GPT-5', '2026-01-07T11:30'),
  createSummary('Catering page rewrite', 'GPT-5', '2026-01-02T14:10', blog),
];

export const LONG_CONVERSATIONS = [
  createSummary(
    'Rewrite the catering page so that it mentions weddings, launches and long lunches',
    'Claude Sonnet with extended thinking (preview)',
    '2026-01-11T21:41',
    blog,
  ),
  createSummary(
    'اكتب إعلانًا قصيرًا عن قائمة الشتاء الجديدة في المخبز',
    'GPT-5',
    '2026-01-10T10:00',
    orders,
  ),
  createSummary('明日までに請求書を送る 🥐', 'LFM2.5 VL 450M', '2025-11-20T10:00', local),
];
