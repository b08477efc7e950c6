import type { LocalModel } from '@/domain/local-model';

export interface ModelActions {
  /** Also resumes and retries. */
  onDownload: (model: LocalModel) => void;
  onPause: (model: LocalModel) => void;
  /** Cancels a download, or dismisses a failed one. */
  onCancel: (model: LocalModel) => void;
  onOpenModelMenu: (model: LocalModel) => void;
  onStartChat: (model: LocalModel) => void;
  onOpenAddMenu: () => void;
  onEditAddress: () => void;
  onImport: () => void;
}
