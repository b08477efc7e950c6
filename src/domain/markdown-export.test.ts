import MarkdownIt from 'markdown-it';

import type { Attachment } from './attachment';
import { createExportFileName, formatMarkdownExport } from './markdown-export';

const PHOTO: Attachment = {
  id: 'photo',
  localPath: 'attachments/photo.jpg',
  mime: 'image/jpeg',
  width: 4,
  height: 3,
  uploadedUrl: null,
  uploadId: null,
};

function createQuestion(text: string, attachments: Attachment[] = []) {
  return { role: 'user' as const, text, modelName: 'GPT-5', attachments };
}

function createReply(text: string, attachments: Attachment[] = []) {
  return { ...createQuestion(text, attachments), role: 'assistant' as const };
}

function exportMessages(
  messages: ReturnType<typeof createQuestion | typeof createReply>[],
  title = 'Menu',
): string {
  return formatMarkdownExport({
    title,
    messages,
    resolveUri: (path) => `file:///My Files/${path}`,
  });
}

function renderHtml(markdown: string): string {
  return new MarkdownIt({ html: true }).render(markdown);
}

test('the export is a title line and one block for each message', () => {
  expect(exportMessages([createQuestion('Soup?'), createReply('**Leek** soup.\n')])).toBe(
    '# Menu\n\n**User**\n\nSoup?\n\n**Assistant (GPT-5)**\n\n**Leek** soup.\n',
  );
});

test('a photo that was never uploaded links to its file', () => {
  expect(exportMessages([createQuestion('Look', [PHOTO])])).toContain(
    'Look\n\n[Photo 1](file:///My%20Files/attachments/photo.jpg)\n',
  );
});

test('an image on the site links to its URL', () => {
  const image = { ...PHOTO, uploadedUrl: 'https://shop.example/loaf).png' };

  expect(renderHtml(exportMessages([createReply('', [image])]))).toContain(
    '<a href="https://shop.example/loaf).png">Image 1</a>',
  );
});

test.each([
  '```js\nconst a',
  '~~~\nconst a',
  '````md\n```\ninner\n```',
  '```\ncode\n``',
  'Steps:\n\n1. Run\n   ```sh\n   npm',
  '> ```\n> quoted',
  '<!-- a comment',
  '<script>\nlet a',
  '<?php echo 1;',
])('the unfinished reply %j does not absorb the next block', (text) => {
  const html = renderHtml(exportMessages([createReply(text), createQuestion('Go on')]));

  expect(html).toMatch(/<p><strong>User<\/strong><\/p>\n<p>Go on<\/p>\n$/);
});

test('a closed code fence is exported unchanged', () => {
  expect(exportMessages([createReply('```\ncode\n```')])).toMatch(/\*\*\n\n```\ncode\n```\n$/);
});

test('a title stays literal text on one line', () => {
  expect(renderHtml(exportMessages([], '*Fix* <b> in\nwp_config #'))).toBe(
    '<h1>*Fix* &lt;b&gt; in wp_config #</h1>\n',
  );
});

test.each([
  ['Winter menu', 'Winter menu.md'],
  ['請求書 🥐', '請求書 🥐.md'],
  ['../../Q1/Q2: what now?', 'Q1 Q2 what now.md'],
  ['50% off #1', '50 off 1.md'],
  ['.htaccess rules…', 'htaccess rules.md'],
  ['menu\u202Eexe', 'menu exe.md'],
  ['???', 'Conversation.md'],
  ['CON', 'Conversation.md'],
])('the title %j gives the file name %j', (title, expected) => {
  expect(createExportFileName(title)).toBe(expected);
});

test('a file name has at most 255 bytes', () => {
  expect(Buffer.byteLength(createExportFileName('🥐'.repeat(120)))).toBeLessThanOrEqual(255);
});
