/** An import is stored here until it is complete. */
export const IMPORT_STAGING_PATH = 'models/import.part';

/** Each model has its own directory, because projectors share a file name. */
export function getModelDirectory(modelId: string): string {
  return `models/${modelId}`;
}

export function getModelFilePath(modelId: string, fileName: string): string {
  return `${getModelDirectory(modelId)}/${fileName}`;
}
