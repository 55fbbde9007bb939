import { type ReactElement, useState } from 'react';
import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { LessonSearchResults } from './LessonSearchResults';

export const LessonSearchScreen = (): ReactElement => {
  const [query, setQuery] = useState('');
  const deferredQuery = useValueAfterPaint(query, '');

  return (
    <Screen
      header={<SearchHeader label="Search lessons" value={query} onChangeText={setQuery} />}
      isScrollable={false}
      isPadded={false}
    >
      <LessonSearchResults query={deferredQuery} />
    </Screen>
  );
};
