import { confirmAction } from '@/components/sheet/confirm-sheet';
import { promptText } from '@/components/sheet/prompt-sheet';
import type { LocalModel } from '@/domain/local-model';
import { findCatalogEntry } from '@/inference/catalog';
import type { ModelLibrary } from '@/inference/model-library';

import { formatDownloadAddress, formatMegabytes, formatRam } from './model-text';

export function promptDownloadAddress(library: ModelLibrary): Promise<boolean> {
  const { builtInDownloadAddress, state, setDownloadAddress } = library;
  return promptText({
    title: 'Download address',
    subtitle: 'A public web folder that holds the model files, such as one on your own site.',
    label: 'Address',
    hint: builtInDownloadAddress
      ? `Leave it empty to use ${formatDownloadAddress(builtInDownloadAddress)}.`
      : 'It needs one folder for each model, such as qwen3.5-0.8b.',
    initialValue: formatDownloadAddress(state.getState().downloadAddress ?? ''),
    submitLabel: 'Save',
    inputProps: {
      autoCapitalize: 'none',
      autoCorrect: false,
      inputMode: 'url',
      placeholder: 'example.com/models',
    },
    onSubmit: setDownloadAddress,
  });
}

export function confirmLowRam(model: LocalModel): Promise<boolean> {
  return confirmAction({
    title: `${model.name} may not run here`,
    description: `It needs a device with ${formatRam(model)} of memory, and this one has less. It may be very slow or close the app.`,
    confirmLabel: 'Download anyway',
  });
}

export function confirmMobileData(model: LocalModel): Promise<boolean> {
  const remainingMb = model.sizeMb * (1 - model.progress);
  return confirmAction({
    title: 'Download over mobile data?',
    description: `${model.name} will use about ${formatMegabytes(remainingMb)} of your data.`,
    confirmLabel: 'Use mobile data',
    cancelLabel: 'Not now',
  });
}

export function confirmCancellation(model: LocalModel): Promise<boolean> {
  return confirmAction({
    title: 'Cancel this download?',
    description: `The part of ${model.name} that has downloaded so far will be deleted.`,
    confirmLabel: 'Cancel download',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

export function confirmDeletion(model: LocalModel): Promise<boolean> {
  const verb = findCatalogEntry(model.id) ? 'download' : 'import';
  return confirmAction({
    title: `Delete ${model.name}?`,
    description: `This frees ${formatMegabytes(model.sizeMb)}. Your chats stay, but you’ll have to ${verb} the model again to use it.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}
