import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { GUTTER, SPACING } from '../../theme/spacing';
import { DiarySearchResults } from './DiarySearchResults';

export const DiarySearchScreen = (): ReactElement => {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen header={<BackHeader title="Search the diary" />} isScrollable={false} isPadded={false}>
      <View style={styles.field}>
        <SearchField
          label="Search the diary"
          placeholder="A word, a lesson or a client"
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      </View>
      <DiarySearchResults query={deferredQuery} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
