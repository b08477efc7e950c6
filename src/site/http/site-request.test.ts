import { createServer, type RequestListener } from 'node:http';

import { setUpLoopbackServers } from '@dev/testing/sites/loopback-server';
import { catchFailure } from '@dev/testing/sites/record-reply';

import {
  MAX_RESPONSE_BYTE_COUNT,
  sendRequest,
  type SiteRequest,
  streamRequest,
} from './site-request';

const transport = { fetch };
const startServer = setUpLoopbackServers();
const startSite = (listener: RequestListener) => startServer(createServer(listener));

function sendAuthorized(url: string, options?: Partial<SiteRequest>) {
  return sendRequest(transport, {
    url,
    authorization: { baseUrl: url, header: 'Bearer secret' },
    ...options,
  });
}

describe('redirects', () => {
  test('one within the origin is followed with the credential', async () => {
    const url = await startSite((request, response) => {
      if (request.url === '/') response.writeHead(301, { Location: '/en/' });
      response.end(`${request.url} ${request.headers.authorization}`);
    });

    expect((await sendAuthorized(url)).body).toBe('/en/ Bearer secret');
  });

  test.each([301, 307])('a %i to another origin is not followed', async (status) => {
    const otherListener = jest.fn();
    const otherUrl = await startSite(otherListener);
    const url = await startSite((_, response) =>
      response.writeHead(status, { Location: otherUrl }).end(),
    );

    expect((await catchFailure(sendAuthorized(url)))?.title).toBe('The site has moved');
    expect(otherListener).not.toHaveBeenCalled();
  });

  test('a write that gets a 302 is not repeated', async () => {
    const listener = jest.fn((_, response) => response.writeHead(302, { Location: '/next' }).end());

    await catchFailure(sendAuthorized(await startSite(listener), { method: 'POST', body: {} }));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a loop ends in a failure', async () => {
    const url = await startSite((_, response) => response.writeHead(302, { Location: '/' }).end());

    expect((await catchFailure(sendAuthorized(url)))?.kind).toBe('siteSetup');
  });
});

test('a credential is not sent to a URL outside its origin', async () => {
  const otherListener = jest.fn();
  const siteUrl = await startSite(jest.fn());

  await catchFailure(sendAuthorized(siteUrl, { url: await startSite(otherListener) }));

  expect(otherListener).not.toHaveBeenCalled();
});

test('a site that sends no headers in time is unreachable', async () => {
  const url = await startSite(jest.fn());

  expect((await catchFailure(sendAuthorized(url, { timeoutMs: 50 })))?.title).toBe(
    'Site unreachable',
  );
});

test('a body that stalls is reported as a site that stopped answering', async () => {
  const url = await startSite((_, response) => response.write('{'));

  const failure = await catchFailure(sendAuthorized(url, { timeoutMs: 2000 }));

  expect(failure?.title).toBe('The site stopped answering');
});

test('a body that is cut off is reported as a lost connection', async () => {
  const url = await startSite((request, response) =>
    response.write('{', () => request.socket.end()),
  );

  expect((await catchFailure(sendAuthorized(url)))?.title).toBe('Connection lost');
});

test('a body over 10 MB is refused before it ends', async () => {
  const url = await startSite((_, response) =>
    response.write(Buffer.alloc(MAX_RESPONSE_BYTE_COUNT + 1)),
  );

  expect((await catchFailure(sendAuthorized(url)))?.title).toBe('The site’s answer is too large');
});

test('streamRequest resolves on an open response when onText returns stop', async () => {
  const url = await startSite((_, response) => response.write('first'));

  expect(await streamRequest(transport, { url }, () => 'stop')).toMatchObject({ status: 200 });
});

test('a body that neither arrives nor fails times out', async () => {
  const stalledFetch = async (): Promise<Response> => new Response(new ReadableStream());
  const request = { url: 'https://site.example', timeoutMs: 10 };

  await expect(sendRequest({ fetch: stalledFetch }, request)).rejects.toThrow(
    'The site stopped answering',
  );
});
