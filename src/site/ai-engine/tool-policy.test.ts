import { createToolPolicy, type ToolDefinition } from './tool-policy';

const READ = { readOnlyHint: true };
const WRITE = { readOnlyHint: false, destructiveHint: false };
const DESTRUCTIVE = { readOnlyHint: false, destructiveHint: true };
const READ_TOOL = { name: 'wp_get_post', annotations: READ };

function createPolicy(registeredTools: ToolDefinition[], listedTools = registeredTools) {
  const categories = [{ name: 'Core', tools: registeredTools.map(({ name }) => name) }];
  return createToolPolicy({ categories, registeredTools, listedTools });
}

test('risk comes from tools/list', () => {
  const { tools } = createPolicy(
    [{ name: 'wp_update_option', annotations: WRITE }],
    [{ name: 'wp_update_option', annotations: DESTRUCTIVE }],
  );

  expect(tools).toMatchObject([{ mutating: true, isDestructive: true, unavailableReason: null }]);
});

test('a tool without annotations is denied', () => {
  const policy = createPolicy([READ_TOOL, { name: 'seo_check_links' }]);

  expect(policy.deniedToolNames).toEqual(['seo_check_links']);
});

test.each([undefined, READ])(
  'a tool registered with %j is denied although tools/list marks it as a write',
  (annotations) => {
    const policy = createPolicy(
      [READ_TOOL, { name: 'wp_db_query', annotations }],
      [READ_TOOL, { name: 'wp_db_query', annotations: DESTRUCTIVE }],
    );

    expect(policy.deniedToolNames).toEqual(['wp_db_query']);
  },
);

test('a read that the access level hides is denied', () => {
  const policy = createPolicy(
    [READ_TOOL, { name: 'wp_get_users', annotations: READ }],
    [READ_TOOL],
  );

  expect(policy.deniedToolNames).toEqual(['wp_get_users']);
});

test('a hidden write is unavailable without using a wpToolsDenied entry', () => {
  const policy = createPolicy([READ_TOOL, { name: 'wp_edit', annotations: WRITE }], [READ_TOOL]);

  expect(policy.tools[1]?.unavailableReason).toContain('access level');
  expect(policy.deniedToolNames).toEqual([]);
});

test('a read that opens a URL of the model’s choice is denied', () => {
  const policy = createPolicy([READ_TOOL, { name: 'mwai_vision', annotations: READ }]);

  expect(policy.deniedToolNames).toEqual(['mwai_vision']);
});

test('a category with no usable tool is left out', () => {
  expect(createPolicy([{ name: 'seo_check_links' }]).categoryNames).toEqual([]);
});

test('a category that needs more than 50 denials is left out', () => {
  const unannotatedTools = Array.from({ length: 51 }, (_, index) => ({ name: `get_${index}` }));

  const policy = createPolicy([READ_TOOL, ...unannotatedTools]);

  expect(policy.categoryNames).toEqual([]);
  expect(policy.tools.filter((tool) => tool.unavailableReason === null)).toEqual([]);
});

test('the tools of a 21st category are unavailable', () => {
  const tools = Array.from({ length: 21 }, (_, index) => ({
    name: `t${index}`,
    annotations: READ,
  }));
  const categories = tools.map(({ name }) => ({ name, tools: [name] }));

  const policy = createToolPolicy({ categories, registeredTools: tools, listedTools: tools });

  expect(policy.tools.filter((tool) => tool.unavailableReason)).toMatchObject([{ name: 't20' }]);
});
