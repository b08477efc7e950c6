import { createSiteTool } from '@dev/testing/tool-call-fixtures';

import { suggestTasks } from './task-suggestions';

test('suggests the tasks that the site has tools for', () => {
  const tools = [createSiteTool('wp_get_posts'), createSiteTool('wp_get_rendered')];

  expect(suggestTasks(tools).map((task) => task.label)).toEqual([
    'Check the SEO of my latest post',
    'List my drafts',
  ]);
});

test('recognises a traffic tool from another plugin', () => {
  expect(suggestTasks([createSiteTool('acme_get_analytics')])[0]?.category).toBe('traffic');
});

test('suggests nothing for a tool that cannot run', () => {
  expect(
    suggestTasks([createSiteTool('acme_get_analytics', { unavailableReason: 'Unlabelled.' })]),
  ).toEqual([]);
});
