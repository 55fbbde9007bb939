import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

interface PhaseQuestionsProps {
  questions: string[];
}

export const PhaseQuestions = memo(function PhaseQuestions({
  questions,
}: PhaseQuestionsProps): ReactElement | null {
  const { isNarrow } = useTheme();
  const styles = useStyles();
  if (questions.length === 0) return null;

  return (
    <Card isPadded={false} style={styles.card}>
      {questions.map((question, index) => (
        <View key={index} style={[styles.row, index > 0 && styles.divided]}>
          <Typography variant={isNarrow ? 'cardTitle' : 'title'} weight="medium">
            {question}
          </Typography>
        </View>
      ))}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: { paddingVertical: SPACING.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
