import type { Database } from '@/db/database';
import type { LocalReplySource } from '@/inference/local-reply';
import type { FileStorage } from '@/platform/file-storage';
import type { FileTransfer } from '@/platform/file-transfer';
import type { NetworkStatus } from '@/platform/network-status';
import type { ImageEncoder } from '@/platform/photo-services';
import type { CallSite } from '@/site/site-client';

export interface GenerationServices {
  database: Database;
  callSite: CallSite;
  localReplySource: LocalReplySource;
  files: FileStorage;
  fileTransfer: FileTransfer;
  imageEncoder: ImageEncoder;
  network: NetworkStatus;
  createId: () => string;
}
