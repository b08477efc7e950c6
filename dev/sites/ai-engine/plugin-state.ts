import type { FakeToolCall } from '../content/site-tools';
import type { SiteServer } from '../site-server';
import { type Accounts, createAccounts } from './accounts';

/** The WordPress and plugin settings that a test can change. */
export interface PluginSettings {
  isPluginActive: boolean;
  hasWorkspaceModule: boolean;
  hasChatbotsModule: boolean;
  hasMcpModule: boolean;
  allowsApplicationPasswords: boolean;
  /** Removes the generator tag from the feed. */
  hidesVersion: boolean;
  /** `/wp-json` gets an HTML page, and only `?rest_route=` reaches the API. */
  usesPlainPermalinks: boolean;
  /** Where WordPress is installed, such as `/blog`. */
  directory: string;
  isDraftsOnly: boolean;
  isReadOnly: boolean;
  isOverUsageLimit: boolean;
  /** Off, the site acts like the Chat Completions engine, which sends no `tool_call` frames. */
  announcesToolCalls: boolean;
  /** Adds a tool from another plugin that has no annotations, is named like a read, and writes. */
  hasUnannotatedTool: boolean;
  uploadLifetimeSeconds: number;
}

interface Device {
  uuid: string;
  name: string;
  username: string;
}

interface Confirmation extends FakeToolCall {
  key: string;
  username: string;
  isApproved: boolean;
}

export type PluginState = SiteServer['site'] & {
  settings: PluginSettings;
  accounts: Accounts;
  /** The paired devices that have not been revoked. */
  devices: Device[];
  revokedUuids: Set<string>;
  singleUseTokens: Set<string>;
  /** Deletes that wait for the site's own confirmation. */
  confirmations: Confirmation[];
  uploads: { id: string; url: string; expires: number }[];
  uploadIdsByChatId: Map<string, string[]>;
};

export function createPluginState(site: SiteServer['site']): PluginState {
  return {
    ...site,
    settings: {
      isPluginActive: true,
      hasWorkspaceModule: true,
      hasChatbotsModule: true,
      hasMcpModule: true,
      allowsApplicationPasswords: true,
      hidesVersion: false,
      usesPlainPermalinks: false,
      directory: '',
      isDraftsOnly: false,
      isReadOnly: false,
      isOverUsageLimit: false,
      announcesToolCalls: true,
      hasUnannotatedTool: false,
      uploadLifetimeSeconds: 3600,
    },
    accounts: createAccounts(),
    devices: [],
    revokedUuids: new Set(),
    singleUseTokens: new Set(),
    confirmations: [],
    uploads: [],
    uploadIdsByChatId: new Map(),
  };
}

export function getUnixTime(): number {
  return Math.floor(Date.now() / 1000);
}
