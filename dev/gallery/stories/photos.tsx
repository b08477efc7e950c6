import { GeneratingImage } from '@/features/photos/GeneratingImage';
import { ImageViewerView } from '@/features/photos/ImageViewerView';
import { MessageImages } from '@/features/photos/MessageImages';
import { PhotoStrip } from '@/features/photos/PhotoStrip';

import { drawLoaf, MISSING_PHOTO, PHOTOS } from '../photo-fixtures';
import { doNothing, type Stories, type Story } from '../story';

function createViewerStory(uri: string): Story {
  const render = () => (
    <ImageViewerView onClose={doNothing} onShare={doNothing} shareFailure={null} uri={uri} />
  );
  return { frame: 'screen', render };
}

export const stories: Stories = {
  attached: {
    frame: 'content',
    render: () => (
      <>
        <MessageImages images={PHOTOS.slice(0, 1)} role="user" />
        <MessageImages images={[...PHOTOS.slice(1), MISSING_PHOTO]} role="user" />
        <PhotoStrip isImporting onRemove={doNothing} photos={PHOTOS.slice(1)} />
      </>
    ),
  },
  generated: {
    frame: 'content',
    render: () => (
      <>
        <MessageImages images={PHOTOS.slice(1, 2)} role="assistant" />
        <MessageImages images={[MISSING_PHOTO]} role="assistant" />
        <GeneratingImage />
      </>
    ),
  },
  viewer: createViewerStory(drawLoaf(0)),
  'viewer-missing': createViewerStory('data:,'),
};
