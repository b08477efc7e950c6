import { writeLongGuide } from './long-guide';
import { pickVariant, type ReplyScript, type ReplyStep, type ScriptContext } from './reply-step';

interface ChatScript {
  pattern: RegExp;
  write(context: ScriptContext): ReplyScript;
}

const PARTIAL_TEXT = 'Here is the plan for the week. Start on Monday with';

const STORY =
  'The first light came on at four, as it did every morning. Outside, the harbour was still black, and the boats knocked gently against the quay. She weighed the flour, then the water, then the salt, and listened to the oven tick as it warmed. By five the windows had steamed over. By six there was a queue of three, then seven, and then the whole street seemed to smell of bread. Nobody spoke much. They held their paper bags like small hot stones and walked back up the hill into the day.';

function createScript(
  pattern: RegExp,
  getSteps: (context: ScriptContext) => ReplyStep[],
): ChatScript {
  return {
    pattern,
    *write(context) {
      for (const step of getSteps(context)) yield step;
    },
  };
}

function writeCaptions(context: ScriptContext): string {
  const [first, second] = pickVariant(context, [
    ['Our 36-hour country loaf', 'Worth the early alarm'],
    ['Out of the oven at six', 'The crust says it all'],
    ['Flour, water, salt, time', 'Still warm, not for long'],
  ]);
  return `Here are two, each **under 40 characters**:\n\n| Channel | Caption |\n| --- | --- |\n| Blog | ${first} |\n| Newsletter | ${second} |\n\n\`\`\`html\n<figcaption class="hero">\n  ${first}\n</figcaption>\n\`\`\``;
}

export const CHAT_SCRIPTS: ChatScript[] = [
  createScript(/\brefus(e|al)\b/i, () => [
    { type: 'refusal', message: 'The provider declined this request under its content policy.' },
  ]),
  createScript(/\b(drop|disconnect)\b/i, (context) =>
    pickVariant<ReplyStep[]>(context, [
      [PARTIAL_TEXT, { type: 'dropConnection' }],
      [`${PARTIAL_TEXT} a short post, and share it again on Friday.`],
    ]),
  ),
  createScript(/\b(stall|stop answering)\b/i, () => [PARTIAL_TEXT, { type: 'pause' }]),
  createScript(/\bmalformed\b/i, () => [PARTIAL_TEXT, { type: 'malformedEvent' }]),
  createScript(/\b(slow|slowly|story)\b/i, (context) => [
    {
      type: 'slowText',
      text: `${pickVariant(context, ['It was January.', 'It had snowed.'])} ${STORY}`,
    },
  ]),
  createScript(/\b(long|guide|markdown)\b/i, (context) => [writeLongGuide(context)]),
  createScript(/\b(why|think|reason)\b/i, (context) => [
    {
      type: 'reasoning',
      text: 'There are three likely causes: the season, a change to the site, or fewer new posts. The season is the easiest to rule out, so that check should come first.',
    },
    pickVariant(context, [
      'The likeliest cause is **the calendar**, not your site. To be sure:\n\n1. Compare with the same week last year.\n2. Check whether one page fell, or all of them.\n3. Look at the date of your last post.',
      'I’d look at **what changed that week** first. A gap between posts is the usual cause, and a renamed page is the next.',
    ]),
  ]),
  createScript(/\bcaptions?\b/i, (context) => [writeCaptions(context)]),
  createScript(/\binvoice\b/i, (context) => [
    `Here’s a friendly note:\n\n> ${pickVariant(context, ['A quick reminder that', 'Just so it doesn’t slip by,'])} the invoice for December is due on Friday. If it’s already on its way, thank you!\n>\n> ${context.content.name}`,
  ]),
  createScript(/\b(publish|seo|traffic)\b/i, (context) => [
    `${pickVariant(context, ['I can’t see your site from this chat.', 'That needs access to your site.'])} Turn on **Site tools** and ask again. I’ll check with you before changing anything.`,
  ]),
  createScript(/^\s*(hi|hello|hey)\b/i, (context) => [
    pickVariant(context, [
      `Hello! What shall we work on for ${context.content.name} today?`,
      'Hi there. I can draft a post, plan your week or tidy up some wording.',
      'Good to see you. Ask me anything, or tell me what you’re writing.',
    ]),
  ]),
];

export function* writePhotoReply(context: ScriptContext): ReplyScript {
  const { photoCount } = context.prompt;
  const subject = photoCount === 1 ? 'your photo' : `your ${photoCount} photos`;
  yield `I looked at ${subject}. ${pickVariant(context, [
    'The light is soft and the subject is clear, so it would suit the top of a post. Crop a little closer for phones.',
    'The colours are warm and the background is quiet. Add one plain sentence of alt text before you publish.',
  ])}`;
}

export function* writeGeneralReply(context: ScriptContext): ReplyScript {
  const topic = context.question
    .replace(/[^\p{L}\p{N}’' -]+/gu, ' ')
    .trim()
    .split(/\s+/)
    .slice(0, 8)
    .join(' ');
  yield pickVariant(context, [
    `Here’s how I’d approach “${topic}”:\n\n1. **Start with the reader.** Say what’s in it for them in the first line.\n2. **Add one real detail**, such as a price, a date or a name.\n3. **End with the next step**, and only one.\n\nShall I write a first version for ${context.content.name}?`,
    `For “${topic}”, I’d keep it small. Pick the one thing that people in ${context.content.town} ask you about most, answer it in **three sentences**, and add a photo.`,
    `Two ways to take “${topic}”:\n\n- **Quick:** a short note today, while it’s fresh.\n- **Thorough:** a full page that you can link to all year.\n\nI’d do the quick one first.`,
  ]);
}
