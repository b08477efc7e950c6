import type { Database } from '@/db/database';
import { saveLocalModel } from '@/db/local-models';
import { FailureError } from '@/domain/failure';
import {
  BYTES_PER_MB,
  getStorageShortfallMb,
  type LocalModel,
  type LocalModelFamily,
} from '@/domain/local-model';
import type { FileStorage } from '@/platform/file-storage';
import type { PickedFile } from '@/platform/model-file-picker';

import { createShortfallError } from './download-failures';
import { findFamily, type GgufHeader, parseGgufHeader, PROJECTOR_ARCHITECTURE } from './gguf';
import { getModelDirectory, getModelFilePath, IMPORT_STAGING_PATH } from './model-paths';

/** The tensor table follows the vocabulary, which is about 15 MB in the largest family. */
const HEADER_BYTE_COUNT = 24 * BYTES_PER_MB;

const MAX_NAME_LENGTH = 60;

/** The user's file name never becomes part of a path. */
const STORED_FILE_NAME = 'model.gguf';

export interface ImportDependencies {
  database: Database;
  files: FileStorage;
  createId: () => string;
}

function createImportError(detail: string, options?: ErrorOptions): FailureError {
  return new FailureError(
    { kind: 'invalidInput', title: 'Couldn’t import this file', detail },
    options,
  );
}

function getImportFamily(file: PickedFile, header: GgufHeader): LocalModelFamily {
  const { architecture, metadata, lastTensorOffset } = header;
  if (architecture === PROJECTOR_ARCHITECTURE || metadata.get('general.type') === 'adapter') {
    throw createImportError('It is an add-on for a model. Choose the model’s own GGUF file.');
  }
  const family = findFamily(architecture);
  if (!family) {
    throw createImportError(
      `It is a “${architecture.slice(0, MAX_NAME_LENGTH)}” model. Quoin runs Qwen, Gemma and LFM chat models.`,
    );
  }
  if (/-\d{5}-of-\d{5}\.gguf$/i.test(file.name)) {
    throw createImportError('It is one part of a split model. Choose a model in a single file.');
  }
  const isHeaderTruncated = lastTensorOffset === 0 && file.byteCount <= HEADER_BYTE_COUNT;
  if (isHeaderTruncated || file.byteCount <= lastTensorOffset) {
    throw createImportError('It is incomplete. Download it again, then import the new copy.');
  }
  return family;
}

/** Nominal device RAM in whole gigabytes, fitted to the catalog's sizes and requirements. */
function estimateMinRamMb(sizeMb: number): number {
  return Math.ceil((2700 + sizeMb * 1.25) / 1000) * 1000;
}

async function describeImport(
  files: FileStorage,
  file: PickedFile,
  id: string,
): Promise<LocalModel> {
  const prefix = await files.readPrefix(file.uri, HEADER_BYTE_COUNT).catch((cause: unknown) => {
    throw createImportError('It can’t be read. Save it on this device, then try again.', { cause });
  });
  const header = parseGgufHeader(prefix);
  if (!header) throw createImportError('It isn’t a GGUF model. Choose a file that ends in .gguf.');

  const name = header.metadata.get('general.name')?.trim() || file.name.replace(/\.gguf$/i, '');
  const sizeMb = Math.ceil(file.byteCount / BYTES_PER_MB);
  return {
    id,
    name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
    family: getImportFamily(file, header),
    fileName: STORED_FILE_NAME,
    projectorFileName: null,
    sizeMb,
    minRamMb: estimateMinRamMb(sizeMb),
    license: header.metadata.get('general.license')?.slice(0, MAX_NAME_LENGTH) ?? null,
    state: 'ready',
    progress: 1,
    localPath: getModelFilePath(id, STORED_FILE_NAME),
    failure: null,
  };
}

/** Adds a picked GGUF file as a ready model. Rejects with a `FailureError`, leaving no file. */
export async function importModelFile(
  { database, files, createId }: ImportDependencies,
  file: PickedFile,
  freeMb: number,
): Promise<LocalModel> {
  const id = createId();
  try {
    const model = await describeImport(files, file, id);
    const storedFraction = file.isTemporaryCopy ? 1 : 0;
    const shortfallMb = getStorageShortfallMb({ ...model, progress: storedFraction }, freeMb);
    if (shortfallMb > 0) throw createShortfallError(shortfallMb);

    await file.save(IMPORT_STAGING_PATH).catch((cause: unknown) => {
      throw createImportError('Copying it failed. Check your storage, then try again.', { cause });
    });
    await files.importFile(
      files.resolveUri(IMPORT_STAGING_PATH),
      getModelFilePath(id, STORED_FILE_NAME),
    );
    await saveLocalModel(database, { ...model, resumeData: null });
    return model;
  } catch (error) {
    await files.deletePath(IMPORT_STAGING_PATH);
    await files.deletePath(getModelDirectory(id));
    throw error;
  } finally {
    file.discard();
  }
}
