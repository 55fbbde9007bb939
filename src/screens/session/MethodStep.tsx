import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { PlannedPhase } from '../../domain/sessionPlan';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatCount, formatMinutes } from '../../utils/formatText';

interface MethodStepProps {
  phase: PlannedPhase;
  index: number;
  isLast: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

const MARKER_SIZE = 32;
const CONNECTOR_WIDTH = 2;

export const MethodStep = ({
  phase: { name, questions, plannedSec },
  index,
  isLast,
  isExpanded,
  onToggle,
}: MethodStepProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const summary = `${formatMinutes(plannedSec / 60)} · ${formatCount(questions.length, 'question')}`;

  return (
    <View>
      {!isLast && <View style={styles.connector} />}
      <PressableArea
        aria-label={`Phase ${index + 1}, ${name}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.row}
      >
        <View style={[styles.marker, isExpanded && styles.expandedMarker]}>
          <Typography
            variant="caption"
            weight="bold"
            color={isExpanded ? 'onFill' : 'primary'}
            isTabular
          >
            {index + 1}
          </Typography>
        </View>
        <View style={styles.texts}>
          <Typography variant="row">{name}</Typography>
          <Typography variant="caption">{summary}</Typography>
        </View>
        <Chevron size={18} color={colors.textMuted} style={styles.chevron} />
      </PressableArea>
      {isExpanded && (
        <View style={styles.questions}>
          {questions.map((question, questionIndex) => (
            <Typography key={questionIndex}>{question}</Typography>
          ))}
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primaryTint,
  },
  expandedMarker: { backgroundColor: colors.primary },
  // Extends over the next step's top padding to its marker.
  connector: {
    position: 'absolute',
    top: SPACING.md + MARKER_SIZE,
    bottom: -SPACING.md,
    left: SPACING.lg + (MARKER_SIZE - CONNECTOR_WIDTH) / 2,
    width: CONNECTOR_WIDTH,
    backgroundColor: colors.track,
  },
  texts: { flex: 1 },
  chevron: { alignSelf: 'center' },
  questions: {
    gap: SPACING.md,
    paddingLeft: SPACING.lg + MARKER_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
}));
