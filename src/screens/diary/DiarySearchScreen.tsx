import { type ReactElement, useState } from 'react';
import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { DiarySearchResults } from './DiarySearchResults';

export const DiarySearchScreen = (): ReactElement => {
  const [query, setQuery] = useState('');
  const deferredQuery = useValueAfterPaint(query, '');

  return (
    <Screen
      header={<SearchHeader label="Search the diary" value={query} onChangeText={setQuery} />}
      isScrollable={false}
      isPadded={false}
    >
      <DiarySearchResults query={deferredQuery} />
    </Screen>
  );
};
