import { extractJson } from './extract-json';

test.each([
  ['a PHP notice with brackets', '<b>Notice</b>: bad key [id] {x}{"success":true}'],
  ['a notice that holds longer JSON', 'Warning: ["first","second","third"]\n{"success":true}'],
  ['a byte order mark', '\uFEFF{"success":true}'],
  ['a trailing cache comment', '{"success":true}\n<!-- cached {} -->'],
  ['output on both sides', 'Deprecated: [] given\n{"success":true}<br>'],
])('reads a response beside %s', (_name, body) => {
  expect(extractJson(body)).toEqual({ success: true });
});

test('ignores brackets and escaped quotes inside strings', () => {
  expect(extractJson('Notice: x {"text":"} \\" ]"}')).toEqual({ text: '} " ]' });
});

test.each([
  ['an empty body', ''],
  ['a truncated value', '{"data":{"success":true},"rest":'],
  ['an HTML document with embedded JSON', '<!DOCTYPE html><script>x={"success":true}</script>'],
  ['a million open brackets', '['.repeat(1_000_000)],
])('returns undefined for %s', (_name, body) => {
  expect(extractJson(body)).toBeUndefined();
});
