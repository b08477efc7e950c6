import { pickVariant, type ScriptContext } from './reply-step';

/** A reply with every kind of Markdown block. */
export function writeLongGuide(context: ScriptContext): string {
  const { name, town } = context.content;
  return `# ${pickVariant(context, ['A month of posts', 'Four weeks of writing'])} for ${name}

You don’t need to post every day. **One useful post a week** is enough, as long as it answers something that people in ${town} *actually ask*.

## The weekly routine

1. Pick one question from this week.
2. Answer it in about 300 words.
   - Lead with the answer.
   - Add one photo, with \`alt\` text.
3. Publish on Friday, before the weekend rush.

> Write the way you’d explain it across the counter.

## The calendar

| Week | Topic | Format | Words | Photos | Channel | Day | Goal |
| --- | --- | --- | ---: | ---: | --- | --- | --- |
| 1 | What’s new | List | 300 | 4 | Blog | Friday | Orders |
| 2 | Behind the scenes | Story | 450 | 6 | Blog | Friday | Shares |
| 3 | Common questions | Q&A | 350 | 1 | Newsletter | Thursday | Search |
| 4 | Meet the team | Interview | 500 | 3 | Blog | Friday | Trust |

## Show the latest posts anywhere

Add this to your theme’s \`functions.php\`:

\`\`\`php
add_shortcode('latest_posts', function () {
    $items = '';
    foreach (get_posts(['numberposts' => 3]) as $post) {
        $items .= sprintf('<li><a href="%s">%s</a></li>', get_permalink($post), esc_html($post->post_title));
    }
    return "<ul class=\\"latest\\">$items</ul>";
});
\`\`\`

Then give the list some room:

\`\`\`css
.latest li {
  margin-block: 0.5rem;
}
\`\`\`

---

### Before you publish

- The title names the place
- ~~Click here~~ Links say where they go
- You’ve read it aloud once

The [WordPress documentation](https://wordpress.org/documentation/) covers scheduling, if you’d rather write all four at once.`;
}
