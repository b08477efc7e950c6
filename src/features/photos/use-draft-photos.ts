import { useMutation, useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { Linking } from 'react-native';

import { confirmAction } from '@/components/sheet/confirm-sheet';
import { showMenu } from '@/components/sheet/menu-sheet';
import { showFailure } from '@/components/ui/toast';
import { listDraftAttachments, removeDraftAttachment } from '@/db/draft-attachments';
import { type Attachment, MAX_ATTACHMENT_COUNT } from '@/domain/attachment';
import { type Failure, FailureError, isFailureKind } from '@/domain/failure';
import { deleteUnreferencedAttachments } from '@/generation/attachment-cleanup';
import type { PhotoSource } from '@/platform/photo-services';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';

import { attachPhotos, PHOTO_LIMIT_FAILURE } from './attach-photos';

interface DraftPhotos {
  photos: Attachment[];
  /** `photos` does not match the stored draft yet, and must not be sent. */
  isUpdating: boolean;
  isImporting: boolean;
  addPhotos: () => void;
  removePhoto: (attachmentId: string) => void;
}

async function offerSettings({ title, detail }: Failure): Promise<void> {
  if (await confirmAction({ title, description: detail, confirmLabel: 'Open Settings' })) {
    await Linking.openSettings();
  }
}

export function useDraftPhotos(draftKey: string): DraftPhotos {
  const runtime = useRuntime();
  const { database, services } = runtime;
  const {
    data: photos = [],
    isLoading,
    refetch,
  } = useQuery({
    queryKey: createQueryKey(['drafts'], 'draftAttachments', draftKey),
    queryFn: () => listDraftAttachments(database, draftKey),
    // A cached list could be sent in place of the stored one.
    gcTime: 0,
  });
  const importing = useMutation({
    mutationFn: (uris: string[]) => attachPhotos(runtime, draftKey, uris),
    onError: showFailure,
    onSettled: () => refetch(),
    // Imports run one at a time, so that each counts the photos of the one before.
    scope: { id: draftKey },
  });
  const removal = useMutation({
    async mutationFn(attachmentId: string) {
      await removeDraftAttachment(database, draftKey, attachmentId);
      await deleteUnreferencedAttachments(database, services.files);
    },
    onError: showFailure,
    onSettled: () => refetch(),
  });
  const remainingCount = MAX_ATTACHMENT_COUNT - photos.length;

  function pickPhotos(source: PhotoSource): Promise<void> {
    return services.localModels.runner
      .keepLoadedDuring(() => services.photoPicker.pickPhotos(source, remainingCount))
      .then(importing.mutate, (error) =>
        isFailureKind(error, 'permissionDenied')
          ? offerSettings(error.failure)
          : showFailure(error),
      );
  }

  function addPhotos(): void {
    if (remainingCount <= 0) return showFailure(new FailureError(PHOTO_LIMIT_FAILURE));
    showMenu({
      title: 'Add photos',
      subtitle: 'Location data is removed from every photo.',
      items: [
        { title: 'Choose from library', icon: Images, onSelect: () => pickPhotos('library') },
        { title: 'Take a photo', icon: Camera, onSelect: () => pickPhotos('camera') },
      ],
    });
  }

  return {
    photos,
    isUpdating: isLoading || importing.isPending || removal.isPending,
    isImporting: importing.isPending,
    addPhotos,
    removePhoto: removal.mutate,
  };
}
