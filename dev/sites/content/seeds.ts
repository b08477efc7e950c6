import type { Extension } from '@/domain/extension';
import type { ServerModel } from '@/domain/model';
import type { Post } from '@/domain/post';

export interface SiteSeed {
  name: string;
  tagline: string;
  town: string;
  /** Newest first. */
  posts: Pick<Post, 'id' | 'title' | 'status' | 'excerpt' | 'content'>[];
  models: ServerModel[];
  extensions: Pick<Extension, 'id' | 'type' | 'name' | 'description'>[];
}

const TEXT_ONLY = { supportsImages: false, supportsVision: false, supportsTools: false };
const VISION_AND_TOOLS = { supportsImages: false, supportsVision: true, supportsTools: true };
const ALL_FEATURES = { ...VISION_AND_TOOLS, supportsImages: true };

export const HARBOR_BAKERY: SiteSeed = {
  name: 'Harbor Bakery',
  tagline: 'Bread and pastry by the quay',
  town: 'Saltwick',
  posts: [
    {
      id: 214,
      title: 'Winter menu',
      status: 'draft',
      excerpt: 'Cardamom buns, rye and soup are back.',
      content:
        '<p>The ovens go on an hour earlier from Monday. Cardamom buns are back, along with dark rye and a soup that changes every day.</p>\n<p>Order by Thursday for weekend pickup.</p>',
    },
    {
      id: 209,
      title: 'Our 36-hour country loaf',
      status: 'publish',
      excerpt: 'Flour, water, salt and a day and a half.',
      content:
        '<p>We mix at dawn, fold four times and leave the dough in the cold overnight. The long rest gives the loaf its dark crust and open crumb.</p>',
    },
    {
      id: 203,
      title: 'Catering for small gatherings',
      status: 'publish',
      excerpt: 'Trays for 8 to 40 people.',
      content:
        '<p>We deliver breakfast and lunch trays around the harbour. Regular customers get one invoice a month.</p>',
    },
    {
      id: 198,
      title: 'Summer opening hours',
      status: 'publish',
      excerpt: 'Open until seven in July and August.',
      content: '<p>We stay open until seven on weekdays while the ferries run late.</p>',
    },
  ],
  models: [
    { id: 'claude-sonnet', provider: 'Anthropic', name: 'Claude Sonnet', ...VISION_AND_TOOLS },
    { id: 'claude-haiku', provider: 'Anthropic', name: 'Claude Haiku', ...VISION_AND_TOOLS },
    { id: 'gemini-flash', provider: 'Google', name: 'Gemini Flash', ...ALL_FEATURES },
    { id: 'gpt-5', provider: 'OpenAI', name: 'GPT-5', ...ALL_FEATURES },
    { id: 'o1-mini', provider: 'OpenAI', name: 'o1 mini', ...TEXT_ONLY },
  ],
  extensions: [
    {
      id: 'recipes',
      type: 'knowledgeBase',
      name: 'Recipes',
      description: 'Formulas, baking times and allergens for everything on the counter.',
    },
    {
      id: 'handbook',
      type: 'knowledgeBase',
      name: 'Staff handbook',
      description: 'Opening routines, shifts and supplier contacts.',
    },
    {
      id: 'orders',
      type: 'mcpServer',
      name: 'Order desk',
      description: 'Creates pickup orders in the shop’s till.',
    },
    {
      id: 'newsletter',
      type: 'function',
      name: 'Newsletter',
      description: 'Schedules an email to the mailing list.',
    },
  ],
};

export const TRAIL_JOURNAL: SiteSeed = {
  name: 'Trail Journal',
  tagline: 'Notes from long walks',
  town: 'Fellside',
  posts: [
    {
      id: 42,
      title: 'Packing for a wet week',
      status: 'draft',
      excerpt: 'Nine kilos, and dry socks.',
      content: '<p>Everything goes in a liner, and the map goes in a pocket.</p>',
    },
    {
      id: 37,
      title: 'Three days on the ridge',
      status: 'publish',
      excerpt: 'Forty miles above the cloud.',
      content: '<p>We left the car at the reservoir and saw nobody until the second evening.</p>',
    },
  ],
  models: [
    { id: 'gpt-5-mini', provider: 'OpenAI', name: 'GPT-5 mini', ...ALL_FEATURES },
    { id: 'mistral-large', provider: 'Mistral', name: 'Mistral Large', ...VISION_AND_TOOLS },
  ],
  extensions: [],
};
