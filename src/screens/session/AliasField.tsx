import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { getAliasError, indexAliases, suggestAliases } from '../../domain/clientAlias';
import type { CoachingSession } from '../../domain/coachingSession';
import { SPACING } from '../../theme/spacing';

interface AliasFieldProps {
  value: string;
  /** Newest first. Their aliases are suggested. */
  sessions: CoachingSession[];
  onChange: (alias: string) => void;
}

export const AliasField = ({ value, sessions, onChange }: AliasFieldProps): ReactElement => {
  const aliasesByKey = useMemo(() => indexAliases(sessions), [sessions]);
  const suggestions = suggestAliases(aliasesByKey, value);

  return (
    <View style={styles.container}>
      <TextField
        label="Client alias (optional)"
        icon={UserRound}
        placeholder="Initials will do"
        value={value}
        error={getAliasError(value)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map(alias => (
            <Chip key={alias} label={alias} onPress={() => onChange(alias)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  suggestions: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
