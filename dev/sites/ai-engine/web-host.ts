import type { RequestHandler, Response } from 'express';

/** The ways in which a web host alters the traffic between the app and WordPress. */
export interface HostFaults {
  stripsAuthorization: boolean;
  /** Printed before every response body, as a PHP notice is. */
  strayOutput: string;
  /** A request whose URL or JSON body matches gets 403 with an HTML page. */
  firewallPattern: RegExp | null;
  /** A request whose URL matches gets this status and an HTML page, without reaching WordPress. */
  errorPage: { pattern: RegExp; status: number } | null;
  /** Answers a repeated GET from a cache keyed by URL alone, whatever the headers say. */
  cachesResponses: boolean;
  /** Holds a response back until it is complete. */
  buffersResponses: boolean;
  /** Answers a path under `from` with a 301 to the same path under `to`. */
  redirect: { from: string; to: string } | null;
}

export function createHostFaults(): HostFaults {
  return {
    stripsAuthorization: false,
    strayOutput: '',
    firewallPattern: null,
    errorPage: null,
    cachesResponses: false,
    buffersResponses: false,
    redirect: null,
  };
}

export function sendHtmlPage(response: Response, status: number): void {
  response.status(status).send(`<!doctype html><html><body><h1>${status}</h1></body></html>`);
}

export function applyHostFaults(host: HostFaults): RequestHandler {
  const cache = new Map<string, { status: number; body: unknown }>();

  return (request, response, next) => {
    const { url } = request;
    if (host.redirect && url.startsWith(host.redirect.from)) {
      return response.redirect(301, host.redirect.to + url.slice(host.redirect.from.length));
    }
    if (host.firewallPattern?.test(url + JSON.stringify(request.body))) {
      return sendHtmlPage(response, 403);
    }
    if (host.errorPage?.pattern.test(url)) return sendHtmlPage(response, host.errorPage.status);
    if (host.stripsAuthorization) delete request.headers.authorization;
    if (host.buffersResponses) response.cork();
    if (host.strayOutput) prependOutput(response, host.strayOutput);

    if (host.cachesResponses && request.method === 'GET') {
      const cached = cache.get(url);
      if (cached) return void response.status(cached.status).json(cached.body);
      const sendJson = response.json.bind(response);
      response.json = (body) => {
        cache.set(url, { status: response.statusCode, body });
        return sendJson(body);
      };
    }
    next();
  };
}

function prependOutput(response: Response, output: string): void {
  response.json = (body) => response.type('json').send(output + JSON.stringify(body));
  // The chat route calls this before its first frame.
  response.flushHeaders = () => void response.write(output);
}
