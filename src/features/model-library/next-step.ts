import { getStorageShortfallMb, isBelowMinimumRam, type LocalModel } from '@/domain/local-model';

export interface DeviceStatus {
  isOnline: boolean;
  freeMb: number;
  reportedRamMb: number | null;
}

export interface LibraryStatus {
  models: LocalModel[];
  device: DeviceStatus;
  downloadAddress: string | null;
  hasConversations: boolean;
}

/** What the card above the list tells the user to do, until they have a model and a chat. */
export type NextStep =
  | { type: 'startChat'; model: LocalModel }
  | { type: 'chooseSource' }
  | { type: 'download'; model: LocalModel };

export function selectNextStep(status: LibraryStatus): NextStep | null {
  const { models, device, downloadAddress, hasConversations } = status;
  const readyModel = models.find(({ state }) => state === 'ready');
  if (readyModel && !hasConversations) return { type: 'startChat', model: readyModel };
  if (!downloadAddress) return readyModel ? null : { type: 'chooseSource' };
  if (!device.isOnline || models.some(({ state }) => state !== 'notDownloaded')) return null;

  const model = models.find(
    (candidate) =>
      !isBelowMinimumRam(candidate, device.reportedRamMb) &&
      getStorageShortfallMb(candidate, device.freeMb) === 0,
  );
  return model ? { type: 'download', model } : null;
}
