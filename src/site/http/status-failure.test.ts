import { getStatusFailure } from './status-failure';

test.each([
  [200, 'The site sent a web page instead of an answer'],
  [401, 'The site is behind a password'],
  [403, 'A firewall blocked the request'],
  [406, 'A firewall blocked the request'],
  [413, 'Too large for this site'],
  [429, 'Too many requests'],
  [503, 'Site unreachable'],
])('an HTML page with status %i gives “%s”', (status, title) => {
  expect(getStatusFailure({ status, body: '<html></html>' }).title).toBe(title);
});
