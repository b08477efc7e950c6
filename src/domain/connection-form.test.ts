import { applyCode, parseConnectionForm } from './connection-form';

const FULL_CODE = '{"v":1,"url":"https://example.com","user":"admin","token":"secret"}';

test('a bare token connects to the typed address', () => {
  expect(parseConnectionForm({ address: 'Example.com', code: ' secret\n' })).toEqual({
    code: { protocol: 'socket', url: 'https://example.com', token: 'secret' },
  });
});

test('a bare token of 48 hexadecimal digits is a pairing token', () => {
  expect(parseConnectionForm({ address: 'example.com', code: 'A1'.repeat(24) })).toEqual({
    code: { protocol: 'aiEngine', url: 'https://example.com', pairingToken: 'a1'.repeat(24) },
  });
});

test('a full code ignores the typed address', () => {
  expect(parseConnectionForm({ address: 'other.example', code: FULL_CODE })).toMatchObject({
    code: { url: 'https://example.com' },
  });
});

test('a bare token without an address reports the address field', () => {
  expect(parseConnectionForm({ address: '', code: 'secret' })).toEqual({
    errors: { address: 'Enter an address such as example.com.' },
  });
});

test('an empty code reports the code field', () => {
  expect(parseConnectionForm({ address: 'example.com', code: ' ' })).toEqual({
    errors: { code: 'Paste the code from your site.' },
  });
});

test('applyCode fills in the address of a full code', () => {
  expect(applyCode({ address: '', code: '' }, FULL_CODE).address).toBe('https://example.com');
});

test('applyCode keeps the typed address for a bare token', () => {
  expect(applyCode({ address: 'example.com', code: '' }, 'secret').address).toBe('example.com');
});
