import type { SiteContent } from './content/site-content';
import type { ScriptedModel } from './model/scripted-model';

/** An HTTP request, or a Socket.IO event with the method `EMIT` and the event name as its path. */
export interface LoggedRequest {
  method: string;
  /** With the query string. */
  path: string;
  authorization: string | null;
  /** The parsed JSON body or event payload. */
  body: unknown;
  isUpload: boolean;
}

/** Conditions that a test switches on and off. Both protocols honour each of them. */
export interface SiteFaults {
  /** Every new connection and request is closed without an answer. */
  isUnreachable: boolean;
  /** Reading a post for the approval sheet gets 500. */
  failsPostReads: boolean;
  /** Saving preferences gets 500. */
  failsPreferenceWrites: boolean;
  /** A photo upload gets 500. */
  failsUploads: boolean;
  /** A larger upload request gets 413 with an HTML body. */
  maxUploadByteCount: number;
  /** An approved call runs, and the connection drops before its result is sent. */
  dropsAfterToolRun: boolean;
}

export interface FakeSite {
  url: string;
  /** The text of the administrator's QR code. */
  readonly code: string;
  requestLog: LoggedRequest[];
  content: SiteContent;
  model: ScriptedModel;
  faults: SiteFaults;
  /** Rejects every credential issued so far. Reading `code` afterwards gives a working one. */
  revokeCredentials(): void;
  /** Cuts every open connection. The site keeps listening. */
  dropConnections(): void;
  close(): Promise<void>;
}

export interface TestCode {
  label: string;
  payload: string;
}
