import type { Post } from '@/domain/post';

import { listDailyViews } from '../content/read-tools';
import {
  callTool,
  pickVariant,
  type ReplyScript,
  type ReplyStep,
  type ScriptContext,
} from './reply-step';

interface ToolScript {
  pattern: RegExp;
  /** The script applies only when the model is offered this tool. */
  tool: string;
  write(context: ScriptContext): ReplyScript;
}

export function describeUnfinishedCall(result: 'failed' | 'rejected'): string {
  return result === 'rejected'
    ? 'Understood. You rejected that change, so I left everything as it was.'
    : 'The site didn’t confirm that change. The row above has its answer.';
}

function* requestChange(call: ReplyStep, successText: string): ReplyScript {
  const result = yield call;
  yield result === 'done' ? successText : describeUnfinishedCall(result);
}

/** The post whose title shares most words with the question, or else the newest. */
function findSubject({ content, question }: ScriptContext): Post {
  const countSharedWords = (post: Post): number =>
    (post.title.toLowerCase().match(/\w{4,}/g) ?? []).filter((word) =>
      question.toLowerCase().includes(word),
    ).length;
  const posts = content.posts.filter((post) => post.status !== 'trash');
  return (
    posts.sort((first, second) => countSharedWords(second) - countSharedWords(first))[0] ??
    content.posts[0]!
  );
}

function* analysePost(context: ScriptContext): ReplyScript {
  const { id, title } = findSubject(context);
  const { town } = context.content;
  const betterTitle = title.includes(town)
    ? title
    : `Our ${title.replace(/^our /i, '').toLowerCase()} in ${town}`;
  yield callTool('wp_get_post', { ID: id });
  yield callTool('wp_get_rendered', { ID: id });

  if (/publish/i.test(context.question)) {
    yield* requestChange(
      callTool('wp_update_post', {
        ID: id,
        fields: { post_status: 'publish', post_title: betterTitle },
      }),
      `It’s live. I changed the title so that it names the town:\n\n- The title is now ${betterTitle.length} characters long\n- No image is missing alt text\n- The excerpt works as its description`,
    );
    return;
  }
  yield `${pickVariant(context, [`“${title}” is in fair shape.`, `I checked “${title}”.`])} Three things would help it rank:\n\n1. **Name the town in the title**, such as “${betterTitle}”.\n2. **Write more.** Aim for about 300 words.\n3. **Link to another post**, because it has no links yet.`;
}

function* publishPost(context: ScriptContext): ReplyScript {
  const { id, title } = findSubject(context);
  yield* requestChange(
    callTool('wp_update_post', { ID: id, fields: { post_status: 'publish' } }),
    `It’s live. “${title}” is now published.`,
  );
}

function* rewritePost(context: ScriptContext): ReplyScript {
  const { id, title, content } = findSubject(context);
  const closing = pickVariant(context, ['We’d love to see you.', 'Come early, while it’s warm.']);
  const newContent = `${content.replace(/\bare back\b/, 'have returned')}\n<p>${closing}</p>`;
  yield callTool('wp_get_post', { ID: id });
  yield* requestChange(
    callTool('wp_update_post', { ID: id, fields: { post_content: newContent } }),
    `I updated “${title}” and gave it a warmer ending.`,
  );
}

function* draftPosts(context: ScriptContext): ReplyScript {
  const topic = /\babout (.+?)[.?!]*$/i.exec(context.question)?.[1] ?? 'what’s new this week';
  const title = topic.charAt(0).toUpperCase() + topic.slice(1);
  const createDraft = (post_title: string): ReplyStep =>
    callTool('wp_create_post', {
      post_title,
      post_content: `<p>People keep asking us about ${topic}, so here is the whole story from ${context.content.name}.</p>`,
      post_status: 'draft',
    });

  if (!/\btwo\b/i.test(context.question)) {
    yield* requestChange(
      createDraft(title),
      `I saved “${title}” as a draft. Only you can see it for now.`,
    );
    return;
  }
  const results = [yield createDraft(`${title}, part 1`), yield createDraft(`${title}, part 2`)];
  const labels = { done: 'saved as a draft', rejected: 'you rejected it', failed: 'not saved' };
  yield results.map((result, index) => `- Part ${index + 1}: ${labels[result]}`).join('\n');
}

function* deletePost(context: ScriptContext): ReplyScript {
  const { id, title } = findSubject(context);
  yield* requestChange(callTool('wp_delete_post', { ID: id }), `I moved “${title}” to the trash.`);
}

function changeTagline({ question }: ScriptContext): ReplyScript {
  const value = /\bto ["“]?(.+?)["”.]*$/i.exec(question)?.[1] ?? 'Fresh every morning';
  return requestChange(
    callTool('wp_update_option', { key: 'blogdescription', value }),
    `The tagline now reads “${value}”.`,
  );
}

function* reportTraffic(context: ScriptContext): ReplyScript {
  const dayCount = /month/i.test(context.question) ? 30 : 7;
  yield callTool('stats_get_traffic', { days: dayCount });
  const total = listDailyViews(dayCount).reduce((sum, day) => sum + day.views, 0);
  const advice = pickVariant(context, [
    'Saturday is your busiest day, so Friday evening is the best time to publish.',
    'Visits climb from Thursday and peak at the weekend. Monday is the quietest day.',
  ]);
  yield `You had **${total.toLocaleString('en-US')} views** in the last ${dayCount} days. ${advice}`;
}

function* listPosts({ content }: ScriptContext): ReplyScript {
  yield callTool('wp_get_posts', { limit: 10 });
  const countPosts = (status: string): number =>
    content.posts.filter((post) => post.status === status).length;
  yield `Your site has **${countPosts('publish')} published** and **${countPosts('draft')} in draft**.`;
}

export const TOOL_SCRIPTS: ToolScript[] = [
  {
    pattern: /\border\b/i,
    tool: 'orders_create_order',
    write: () =>
      requestChange(
        callTool('orders_create_order', { item: 'Country loaf', quantity: 2, pickup: 'Saturday' }),
        'Order 1042 is in: two country loaves for Saturday.',
      ),
  },
  {
    pattern: /newsletter/i,
    tool: 'schedule_newsletter',
    write: () =>
      requestChange(
        callTool('schedule_newsletter', { subject: 'The winter menu is here', day: 'Friday' }),
        'The newsletter goes to 318 readers on Friday.',
      ),
  },
  { pattern: /\bseo\b/i, tool: 'wp_get_rendered', write: analysePost },
  { pattern: /\bpublish\b/i, tool: 'wp_update_post', write: publishPost },
  { pattern: /\b(delete|trash|remove)\b/i, tool: 'wp_delete_post', write: deletePost },
  { pattern: /\b(tagline|setting)\b/i, tool: 'wp_update_option', write: changeTagline },
  { pattern: /\b(rewrite|update|improve)\b/i, tool: 'wp_update_post', write: rewritePost },
  { pattern: /\b(traffic|views|visitors)\b/i, tool: 'stats_get_traffic', write: reportTraffic },
  { pattern: /\b(draft|write|create)\b.*\bposts?\b/i, tool: 'wp_create_post', write: draftPosts },
  { pattern: /\b(posts|drafts)\b/i, tool: 'wp_get_posts', write: listPosts },
];
