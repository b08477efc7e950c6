import type { LocalModel } from '@/domain/local-model';
import type { ServerModel } from '@/domain/model';

import { findChatModel, groupByProvider, listChatModels, searchModels } from './chat-model';

function createServerModel(provider: string, name: string): ServerModel {
  const features = { supportsImages: false, supportsVision: false, supportsTools: false };
  return { id: name, provider, name, ...features };
}

const LOCAL_MODEL: LocalModel = {
  id: 'GPT-5',
  name: 'Qwen3.5 2B',
  family: 'qwen',
  fileName: 'qwen.gguf',
  projectorFileName: 'projector.gguf',
  sizeMb: 1500,
  minRamMb: 4000,
  license: null,
  state: 'ready',
  progress: 1,
  localPath: 'models/qwen.gguf',
  failure: null,
};

const MODELS = listChatModels(
  [
    createServerModel('OpenAI', 'GPT-5'),
    createServerModel('Anthropic', 'Claude Sonnet'),
    createServerModel('OpenAI', 'o1 mini'),
  ],
  [LOCAL_MODEL],
);

test('groupByProvider keeps the site’s order and ends with the Offline group', () => {
  const groups = groupByProvider(MODELS);

  expect(groups.map(({ provider, models }) => [provider, models.length])).toEqual([
    ['OpenAI', 2],
    ['Anthropic', 1],
    ['Offline', 1],
  ]);
});

test('an on-device model with a projector has the vision capability', () => {
  expect(MODELS.at(-1)?.capabilities).toContain('vision');
});

test('findChatModel distinguishes a local model from a server model with the same id', () => {
  expect(findChatModel(MODELS, { kind: 'local', id: 'GPT-5' })?.modelName).toBe('Qwen3.5 2B');
});

test.each([
  ['gpt5', ['GPT-5']],
  [' GPT 5 ', ['GPT-5']],
  ['sonnet claude', ['Claude Sonnet']],
  ['openai', ['GPT-5', 'o1 mini']],
  ['(', []],
])('searchModels for %j finds %j', (query, expectedNames) => {
  expect(searchModels(MODELS, query).map(({ modelName }) => modelName)).toEqual(expectedNames);
});
