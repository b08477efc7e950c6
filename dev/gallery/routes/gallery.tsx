import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { SheetHost } from '@/components/sheet/sheet-host';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/screen-header';
import { ToastHost } from '@/components/ui/toast';

import { ALL_STORIES } from '../all-stories';
import { StoryFrame } from '../StoryFrame';

/** A story covers the index, and the Escape key returns to it. */
export default function GalleryRoute(): ReactNode {
  const [storyId, setStoryId] = useState<string | null>(null);
  const story = ALL_STORIES.get(storyId ?? '');

  useEffect(() => {
    const closeStory = ({ key }: KeyboardEvent): false | void =>
      key === 'Escape' && setStoryId(null);
    document.addEventListener('keyup', closeStory);
    return () => document.removeEventListener('keyup', closeStory);
  }, []);

  if (story) {
    return (
      <>
        <StoryFrame story={story} />
        <SheetHost />
        <ToastHost />
      </>
    );
  }
  return (
    <Screen>
      <ScreenScrollView>
        <LargeTitle subtitle="Press Escape to return here." title="Gallery" />
        <View testID="story-index">
          {[...ALL_STORIES.keys()].map((id) => (
            <ListRow hasChevron key={id} onPress={() => setStoryId(id)} title={id} />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
