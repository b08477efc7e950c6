import type { Failure } from '@/domain/failure';

import { formatSiteMessage } from '../http/site-failures';

export const WORKSPACE_OFF_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'Workspace is turned off',
  detail: 'In WordPress, open Meow Apps → AI Engine → Modules and turn on Workspace.',
};

export const CHATBOTS_OFF_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'Chatbots are turned off',
  detail:
    'Chats go through AI Engine’s Chatbot module. In WordPress, open Meow Apps → AI Engine → Modules and turn it on.',
};

export const MCP_OFF_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'Site tools are turned off',
  detail: 'In WordPress, open Meow Apps → AI Engine → Modules and turn on MCP.',
};

export const PAIRING_CODE_EXPIRED_FAILURE: Failure = {
  kind: 'invalidInput',
  title: 'This code has expired or was already used',
  detail: 'A code works once, for five minutes. Show a new one in WordPress and scan that.',
};

export const APPLICATION_PASSWORDS_OFF_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'Application Passwords are turned off',
  detail:
    'Quoin signs in with one, and a security plugin or your host has disabled them. Allow Application Passwords, then try again.',
};

export const API_RESTRICTED_FAILURE: Failure = {
  kind: 'siteSetup',
  title: 'The site’s API is closed',
  detail:
    'A security plugin turns away apps before AI Engine can answer. Allow the REST routes that start with “mwai” and “mcp”, then try again.',
};

export const ROUTE_BLOCKED_FAILURE: Failure = {
  kind: 'refused',
  title: 'The site blocked this request',
  detail:
    'Your connection is fine, but a plugin restricts this part of the site’s API. Allow AI Engine’s routes in your security plugin, then try again.',
};

export const MESSAGE_TOO_LONG_FAILURE: Failure = {
  kind: 'invalidInput',
  title: 'This message is too long',
  detail: 'AI Engine takes up to 32,000 characters at a time. Edit it, or send it in parts.',
};

export const REFUSED_CALL_LIMIT_FAILURE: Failure = {
  kind: 'model',
  title: 'The assistant is stuck',
  detail:
    'It kept asking for changes that weren’t made. Reword your request, or pick another model.',
};

/** `message` is the plugin's own explanation. */
export function createSiteRefusal(message: string): Failure {
  return {
    kind: 'refused',
    title: 'The site refused the request',
    detail: formatSiteMessage(message),
  };
}

export function createChatFailure(message: string, isOverLimit: boolean): Failure {
  if (isOverLimit) {
    return {
      kind: 'refused',
      title: 'The site’s usage limit is reached',
      detail: `${formatSiteMessage(message)} Try again later, or raise the limit in AI Engine.`,
    };
  }
  if (/No environment found|^The model .* is not available/.test(message)) {
    return {
      kind: 'model',
      title: 'Model unavailable — pick another',
      detail: 'The site no longer offers this model.',
    };
  }
  return {
    kind: 'model',
    title: 'The model couldn’t answer',
    detail: `${formatSiteMessage(message)} Try again, pick another model, or check the provider’s key in AI Engine.`,
  };
}
