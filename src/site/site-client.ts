import type { ImageMimeType, Upload } from '@/domain/attachment';
import type { Extension } from '@/domain/extension';
import type { MessageRole } from '@/domain/message';
import type { ServerModel } from '@/domain/model';
import type { Post } from '@/domain/post';
import type { Preferences } from '@/domain/preferences';
import type { ReplyListener } from '@/domain/reply';
import type { Site } from '@/domain/site';
import type { SiteTool, ToolCall, ToolOutcome, ToolRequest } from '@/domain/tool-call';
import type { FileTransfer } from '@/platform/file-transfer';

/** The platform's means of reaching a site. */
export interface SiteTransport {
  fetch: typeof fetch;
  fileTransfer: FileTransfer;
  createId: () => string;
}

/** What a client needs to call a site. */
export interface SiteCredentials extends Pick<
  Site,
  'baseUrl' | 'apiUrl' | 'username' | 'credentialId'
> {
  token: string;
}

/** The result of a connection code that passed every check. */
export interface SiteConnection extends Pick<Site, 'pluginVersion' | 'cmsVersion'> {
  siteName: string;
  credentials: SiteCredentials;
}

export interface SiteCatalog {
  pluginVersion: string;
  models: ServerModel[];
  /** Empty when the site has tools turned off. */
  tools: SiteTool[];
  extensions: Extension[];
}

export interface SitePromptMessage {
  role: MessageRole;
  text: string;
  uploads: Upload[];
  /** The calls of an earlier reply, so that the model knows what ran and what did not. */
  toolCalls: Pick<ToolCall, 'tool' | 'args' | 'mutating' | 'status' | 'result' | 'isUndone'>[];
}

export interface SiteReplyRequest {
  conversationId: string;
  remoteId: string | null;
  modelId: string;
  /** Oldest first; the last one is the question. */
  messages: SitePromptMessage[];
  toolsEnabled: boolean;
  extensionIds: string[];
  isImageRequest: boolean;
}

export type ToolDecision = { isApproved: true; jobId: string } | { isApproved: false };

export interface SiteReplyListener extends ReplyListener {
  /**
   * Called once for each mutating call. After an approval the client sends exactly that call, at
   * most once, and reports its `toolResult`. It sends no approval after the reply has ended.
   */
  requestApproval: (request: ToolRequest) => Promise<ToolDecision>;
}

export interface PhotoUploadRequest {
  uri: string;
  mime: ImageMimeType;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** One site, whichever protocol it speaks. Every method rejects with a `FailureError`. */
export interface SiteClient {
  fetchCatalog(): Promise<SiteCatalog>;
  streamReply(request: SiteReplyRequest, listener: SiteReplyListener): Promise<void>;
  /** Rejects with the kind `tooLarge` when the site's upload limit refuses the file. */
  uploadPhoto(request: PhotoUploadRequest): Promise<Upload>;
  /** Returns the uploads that the site will still hold for a reply that starts now. */
  filterAvailableUploads(uploads: Upload[]): Promise<Upload[]>;
  /** Returns null when the post does not exist. */
  fetchPost(postId: number): Promise<Post | null>;
  /** Looks up an approved call whose outcome never arrived. Null means still unknown. */
  findToolOutcome(jobId: string): Promise<ToolOutcome | null>;
  undoChange(undoRef: string): Promise<void>;
  /** Omits a value that the site does not hold. */
  fetchPreferences(): Promise<Partial<Preferences>>;
  /** Returns what the site holds afterwards, which can differ: AI Engine has no `system` theme. */
  savePreferences(preferences: Preferences): Promise<Partial<Preferences>>;
  revokeCredential(): Promise<void>;
}

/**
 * Runs `operation` with the client of a stored site. Rejects with the kind `offline` before any
 * request when the device has no connection, and records a rejected credential on the site.
 */
export type CallSite = <Result>(
  siteId: string,
  operation: (client: SiteClient, site: Site) => Promise<Result>,
) => Promise<Result>;
