import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

/** Returns the ref for a list that scrolls to its top whenever `resetKey` changes. */
export const useListScrollReset = <Item>(resetKey: string): RefObject<FlatList<Item> | null> => {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
};
