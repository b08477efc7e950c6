import { type Failure, FailureError } from '@/domain/failure';
import { formatShortfall } from '@/domain/local-model';

export const STORAGE_FULL: Failure = {
  kind: 'storage',
  title: 'Storage is full',
  detail: 'Free up some space on this device, then try again.',
};

export const CONNECTION_LOST: Failure = {
  kind: 'unreachable',
  title: 'Connection lost',
  detail: 'The download stopped before it finished. Check your connection, then try again.',
};

export const OFFLINE: Failure = {
  kind: 'offline',
  title: 'You’re offline',
  detail: 'Connect to the internet to download a model.',
};

export const NO_ADDRESS: Failure = {
  kind: 'invalidInput',
  title: 'No download address',
  detail: 'Add the address of a folder that holds the model files.',
};

export const UNKNOWN_LENGTH: Failure = {
  kind: 'refused',
  title: 'Not a file download',
  detail:
    'The server didn’t say how large the file is, so it may have sent a web page. Check the download address.',
};

export const LENGTH_MISMATCH: Failure = {
  kind: 'interrupted',
  title: 'The file is incomplete',
  detail: 'It didn’t arrive whole, or it changed on the server. Try again.',
};

export const NOT_A_MODEL: Failure = {
  kind: 'refused',
  title: 'Not a model file',
  detail: 'The server sent something else, such as a login page. Check the download address.',
};

export function describeWrongModel(fileName: string): Failure {
  return {
    kind: 'refused',
    title: 'Wrong model file',
    detail: `${fileName} on the server holds a different model. Check the download address.`,
  };
}

export function describeUnreachableHost(url: string): Failure {
  return {
    kind: 'unreachable',
    title: `Couldn’t reach ${new URL(url).host}`,
    detail: 'Check your connection and the download address, then try again.',
  };
}

export function describeHttpStatus(status: number, url: string): Failure {
  if (status === 404 || status === 410) {
    return {
      kind: 'refused',
      title: 'File not found',
      detail: `There is nothing at ${url}. Check the download address.`,
    };
  }
  const isPrivate = status === 401 || status === 403;
  return {
    kind: 'refused',
    title: `The server refused the download (${status})`,
    detail: isPrivate ? 'The folder has to be public, with no login.' : 'Try again in a while.',
  };
}

export function createShortfallError(shortfallMb: number): FailureError {
  return new FailureError({
    kind: 'storage',
    title: 'Not enough storage',
    detail: `Free up ${formatShortfall(shortfallMb)}, then try again.`,
  });
}
