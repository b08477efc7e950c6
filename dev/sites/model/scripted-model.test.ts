import { HARBOR_BAKERY } from '../content/seeds';
import { createSiteContent } from '../content/site-content';
import { runTool, SITE_TOOLS } from '../content/site-tools';
import { createScriptedModel } from './scripted-model';

/** Returns a function that asks a question with tools on, and runs every call. */
function createAsker(): (question: string) => Promise<{ text: string; tools: string[] }> {
  const content = createSiteContent(HARBOR_BAKERY, 'https://site.example');
  const model = Object.assign(createScriptedModel(content), { wordDelayMs: 0 });

  return async function askModel(question) {
    const prompt = {
      modelId: 'gpt-5',
      messages: [{ role: 'user', text: question }],
      photoCount: 0,
      toolNames: SITE_TOOLS.map(({ name }) => name),
      knowledgeBases: [],
      isImageRequest: false,
    };
    const reply = { text: '', tools: [] as string[] };
    for await (const event of model.streamReply(prompt, new AbortController().signal)) {
      if (event.type === 'text') reply.text += event.text;
      if (event.type === 'toolCall' && !runTool(content, event).isError)
        reply.tools.push(event.tool);
    }
    return reply;
  };
}

test.each(['Hello', 'Plan my week', 'Two captions', 'A long guide', 'Why is it quiet?'])(
  'asking “%s” again gives another reply',
  async (question) => {
    const askModel = createAsker();

    const firstReply = await askModel(question);

    expect((await askModel(question)).text).not.toBe(firstReply.text);
  },
);

test.each([
  [
    'Check the SEO of the winter menu, then publish it',
    ['wp_get_post', 'wp_get_rendered', 'wp_update_post'],
  ],
  ['Draft two posts about rye', ['wp_create_post', 'wp_create_post']],
  ['Rewrite the winter menu', ['wp_get_post', 'wp_update_post']],
  ['Delete the summer opening hours', ['wp_delete_post']],
  ['Change the tagline to Fresh at six', ['wp_update_option']],
  ['Show this week’s traffic', ['stats_get_traffic']],
  ['List my posts', ['wp_get_posts']],
])('“%s” makes calls that succeed', async (question, tools) => {
  expect((await createAsker()(question)).tools).toEqual(tools);
});
