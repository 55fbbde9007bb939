import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import type { LessonStatus } from '../../domain/courseProgress';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { useTheme } from '../../theme/useTheme';

interface LessonStatusMarkProps {
  status: LessonStatus;
  lessonNumber: number;
}

export const LessonStatusMark = ({ status, lessonNumber }: LessonStatusMarkProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.circle, styles[status]]}>
      {status === 'completed' && <Check size={16} strokeWidth={3} color={colors.onFill} />}
      {status === 'inProgress' && <View style={styles.dot} />}
      {status === 'notStarted' && (
        <Typography variant="caption" weight="bold" color="textBody" maxFontSizeMultiplier={1}>
          {lessonNumber}
        </Typography>
      )}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  completed: { backgroundColor: colors.success },
  inProgress: { backgroundColor: colors.primary },
  notStarted: { paddingHorizontal: 2, borderWidth: 1.5, borderColor: colors.borderStrong },
  dot: { width: 10, height: 10, borderRadius: RADII.round, backgroundColor: colors.onFill },
}));
