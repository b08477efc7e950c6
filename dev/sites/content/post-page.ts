import type { Post } from '@/domain/post';

export function removeTags(html: string): string {
  return html.replace(/<[^>]*>/g, '');
}

/** The page that a post card opens. */
export function renderPostPage(siteName: string, post: Post): string {
  const escapeText = (text: string): string => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  return `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>${escapeText(post.title)}</title>
<body style="font: 18px/1.6 Georgia, serif; max-width: 36em; margin: 3em auto; padding: 0 1em">
<small>${escapeText(siteName)}</small>
<h1>${escapeText(post.title)}</h1>
<p style="white-space: pre-line">${escapeText(removeTags(post.content))}</p>`;
}
