export interface OpenSourceProject {
  name: string;
  /** An SPDX identifier. */
  license: string;
  url: string;
  /** Matches the project's packages among the app's dependencies. */
  packagePattern: RegExp;
}

type ProjectRow = [name: string, license: string, repository: string, packagePattern: RegExp];

const ROWS: ProjectRow[] = [
  ['Async Storage', 'MIT', 'react-native-async-storage/async-storage', /\/async-storage$/],
  ['async-mutex', 'MIT', 'DirtyHairy/async-mutex', /^async-mutex$/],
  ['compare-versions', 'MIT', 'omichelsen/compare-versions', /^compare-versions$/],
  ['date-fns', 'MIT', 'date-fns/date-fns', /^date-fns$/],
  ['dequal', 'MIT', 'lukeed/dequal', /^dequal$/],
  ['Drizzle ORM', 'Apache-2.0', 'drizzle-team/drizzle-orm', /^drizzle-orm$/],
  ['eventsource-parser', 'MIT', 'rexxars/eventsource-parser', /^eventsource-parser$/],
  ['Expo', 'MIT', 'expo/expo', /^(expo$|expo-|@expo\/)/],
  ['Geist', 'OFL-1.1', 'vercel/geist-font', /\/geist/],
  ['Gesture Handler', 'MIT', 'software-mansion/react-native-gesture-handler', /-gesture-handler$/],
  ['jsdiff', 'BSD-3-Clause', 'kpdecker/jsdiff', /^diff$/],
  ['Keyboard Controller', 'MIT', 'kirillzyusko/react-native-keyboard-controller', /-controller$/],
  ['llama.rn and llama.cpp', 'MIT', 'mybigday/llama.rn', /^llama\.rn$/],
  ['Lucide', 'ISC', 'lucide-icons/lucide', /^lucide-/],
  ['markdown-it', 'MIT', 'markdown-it/markdown-it', /^markdown-it$/],
  ['Punycode.js', 'MIT', 'mathiasbynens/punycode.js', /^punycode\.js$/],
  ['React', 'MIT', 'facebook/react', /^react(-dom)?$/],
  ['React Native', 'MIT', 'react/react-native', /^react-native$/],
  ['React Native for Web', 'MIT', 'necolas/react-native-web', /^react-native-web$/],
  ['React Native Screens', 'MIT', 'software-mansion/react-native-screens', /-screens$/],
  ['React Native SVG', 'MIT', 'react-native-community/react-native-svg', /-svg$/],
  ['Reanimated', 'MIT', 'software-mansion/react-native-reanimated', /-(reanimated|worklets)$/],
  ['refractor', 'MIT', 'wooorm/refractor', /^refractor$/],
  ['Safe Area Context', 'MIT', 'AppAndFlow/react-native-safe-area-context', /-safe-area-context$/],
  ['Socket.IO', 'MIT', 'socketio/socket.io', /^socket\.io-client$/],
  ['TanStack Query', 'MIT', 'TanStack/query', /^@tanstack\//],
  ['Zod', 'MIT', 'colinhacks/zod', /^zod$/],
  ['Zoom Toolkit', 'MIT', 'Glazzes/react-native-zoom-toolkit', /-zoom-toolkit$/],
  ['Zustand', 'MIT', 'pmndrs/zustand', /^zustand$/],
];

export const OPEN_SOURCE_PROJECTS: OpenSourceProject[] = ROWS.map(
  ([name, license, repository, packagePattern]) => ({
    name,
    license,
    url: `https://github.com/${repository}`,
    packagePattern,
  }),
);
