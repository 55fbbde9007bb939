import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { Dimensions, View } from 'react-native';
import { useAccount } from '../hooks/useAccount';
import { useHasFailedWrites } from '../hooks/useHasFailedWrites';
import { NoticeStrip } from './NoticeStrip';
import { showToast } from './showToast';
import { cancelStorageFailureToast } from './storageFailureToast';

/** Shown while a change is in memory only, because writing it to storage failed. */
export const StorageFailureStrip = (): ReactElement | null => {
  const { storage } = useAccount();
  const navigation = useNavigation();
  const viewRef = useRef<View>(null);
  const hasFailedWrites = useHasFailedWrites();
  if (!hasFailedWrites) return null;

  const cancelToastIfInViewport = (): void =>
    viewRef.current?.measureInWindow((_left, top, _width, height) => {
      const isInViewport = top >= 0 && top + height <= Dimensions.get('window').height;
      if (isInViewport && navigation.isFocused()) cancelStorageFailureToast();
    });

  return (
    <View ref={viewRef} onLayout={cancelToastIfInViewport}>
      <NoticeStrip
        tone="danger"
        message="Your latest changes aren’t saved yet. Free up some space on this phone, then try again."
        actionLabel="Try again"
        onAction={() =>
          storage.retryFailedWrites().catch(() => showToast('Still not able to save.', 'danger'))
        }
      />
    </View>
  );
};
