import { Markdown } from '@/components/markdown/markdown';
import type { ImagePolicy } from '@/components/markdown/url-policy';

import { doNothing, type Stories, type Story } from '../story';

const SITE_POLICY: ImagePolicy = { trustedOrigin: location.origin, untrustedImageAction: 'load' };
const DEVICE_POLICY: ImagePolicy = { trustedOrigin: null, untrustedImageAction: 'openBrowser' };

const TEXT = `# Winter menu plan

Rye is back, with **three new loaves**, *one* soup and ~~two~~ ***four*** pastries. Call \`wp_head()\` first, then read the [launch checklist](https://harborbakery.example/checklist).

## Before Friday

1. Photograph the loaves by the window, in the morning and without a flash
   - Whole and sliced
     - One on linen
2. Write the post

### Checklist

- [x] Prices agreed
- [ ] Allergen list checked against the supplier’s new sheet

> Worth the early alarm.
>
> > A second level

---

#### Small print

"Quotes" (c) and <b>tags</b> -- stay as written.`;

const TABLES = `Here are two, each **under 40 characters**:

| Channel | Caption |
|---|---|
| Blog | Our 36-hour country loaf |
| Newsletter | Worth the early alarm |

| Plugin | Why it helps |
|---|---|
| **Cache** | Serves saved pages, so the menu opens quickly on a weak connection |
| \`robots.txt\` | Keeps drafts out of search |

| Post | Author | Status | Views | Visitors | Bounce | Comments | Updated |
|---|---|:-:|--:|--:|--:|--:|---|
| Winter menu | Mara | Draft | 1,204 | 980 | 41% | 12 | 3 January |
| Sourdough starter | Tomas | Live | 18,330 | 15,002 | 38% | 140 | 12 December |`;

const CODE = `\`\`\`html
<figcaption class="hero">
  Our 36-hour country loaf
</figcaption>
\`\`\`

1. Add this to \`functions.php\`:

   \`\`\`php
   /** Shortens excerpts. */
   add_filter( 'excerpt_length', function ( $length ) {

       return is_admin() ? $length : 24;
   } );
   \`\`\`

\`\`\`diff
- color: red;
+ color: teal;
\`\`\`

\`\`\`
wp post list --format=ids
$a->b !== c => d <!-- e --> www
\`\`\``;

const RIGHT_TO_LEFT = `## قائمة الشتاء

عاد خبز الجاودار، ومعه **ثلاثة أرغفة جديدة** وحساء واحد لهذا الموسم في المخبز.

1. לצלם את הלחמים ליד החלון בשעות הבוקר המוקדמות של יום שישי
2. לכתוב את הפוסט

- خبز ريفي

> שווה לקום מוקדם.

An English paragraph keeps its own direction.`;

const IMAGES = `From another host:
![Visits by week](https://charts.images.example/visits.png)

![Missing photo](/missing.png)

![Sketch](sandbox:/sketch.png)

![A colour swatch](data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAUAAAAB4CAMAAAC0ENvsAAAAA1BMVEW4lWVd2Xn6AAAAPElEQVR42u3BMQEAAADCoPVPbQlPoAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAB4GpZ4AAHxJknaAAAAAElFTkSuQmCC)`;

function createStory(text: string, isStreaming = false, policy = SITE_POLICY): Story {
  return {
    frame: 'content',
    render: () => (
      <Markdown
        imagePolicy={policy}
        isStreaming={isStreaming}
        onImagePress={doNothing}
        text={text}
      />
    ),
  };
}

export const stories: Stories = {
  text: createStory(TEXT),
  tables: createStory(TABLES),
  code: createStory(CODE),
  'right-to-left': createStory(RIGHT_TO_LEFT),
  images: createStory(IMAGES),
  'device-image': createStory('![Chart](https://images.example/a.png)', false, DEVICE_POLICY),
  streaming: createStory('Two ideas:\n\n- A rye week\n- A **second loaf for half', true),
  'deep-nesting': createStory(`${'> '.repeat(30)}Deep quote\n\n${'- '.repeat(12)}Deep item`),
};
