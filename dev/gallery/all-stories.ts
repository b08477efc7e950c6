import type { Stories, Story } from './story';

const storyFiles = require.context('./stories', false, /\.tsx$/);

/** Keyed by `<file name>.<story name>`. */
export const ALL_STORIES = new Map<string, Story>(
  storyFiles.keys().flatMap((path) => {
    const fileName = path.replace(/^\.\/|\.tsx$/g, '');
    const { stories } = storyFiles<{ stories: Stories }>(path);
    return Object.entries(stories).map(([name, story]) => [`${fileName}.${name}`, story] as const);
  }),
);
