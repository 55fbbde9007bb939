import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { LiveSession } from '../../domain/liveSession';
import { getCurrentPhase, getPhaseTimes } from '../../domain/liveSession';
import { useAccount } from '../../hooks/useAccount';
import { useSessionClock } from '../../hooks/useSessionClock';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatClock } from '../../utils/formatText';

interface PhaseSelectorProps {
  session: LiveSession;
}

/** The segmented phase bar with the current phase's name. A tap offers every phase. */
export const PhaseSelector = ({ session }: PhaseSelectorProps): ReactElement => {
  const { sessionGuide } = useAccount();
  const { colors, isNarrow } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // The times are shown only in the sheet, so a closed selector ignores the ticks.
  const now = useSessionClock(time => (isOpen ? time : session.segmentStartedAt));
  const { phases, phaseIndex } = session;
  const phaseTimes = getPhaseTimes(session, now);
  const { name } = getCurrentPhase(session);
  const position = `${phaseIndex + 1} of ${phases.length}`;

  return (
    <>
      <PressableArea
        aria-label={`Phase ${position}: ${name}. Go to another phase`}
        onPress={() => setIsOpen(true)}
        style={styles.selector}
      >
        <View style={styles.bar}>
          {phases.map(({ plannedSec }, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { flex: plannedSec },
                index !== phaseIndex && !phaseTimes[index] && styles.unvisited,
                index === phaseIndex && styles.current,
              ]}
            />
          ))}
        </View>
        <View style={styles.titleRow}>
          <Typography variant={isNarrow ? 'title' : 'screenTitle'} style={styles.name}>
            {name}
          </Typography>
          <View style={styles.position}>
            <Typography variant="secondary" weight="semibold" color="primary" isTabular>
              {position}
            </Typography>
            <ChevronDown size={18} color={colors.primary} />
          </View>
        </View>
      </PressableArea>
      <ChoiceSheet
        isVisible={isOpen}
        title="Go to a phase"
        options={phases.map((phase, index) => ({
          value: index,
          label: `${index + 1}. ${phase.name}`,
          description: `${formatClock(phaseTimes[index] ?? 0)} of ${formatClock(phase.plannedSec)}`,
        }))}
        value={phaseIndex}
        onChange={sessionGuide.goToPhase}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const useStyles = createStyles(({ colors }) => ({
  selector: { gap: SPACING.sm, paddingTop: SPACING.xs },
  bar: { height: 10, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  segment: { height: 4, borderRadius: RADII.round, backgroundColor: colors.primary },
  // `track` is too faint on the screen's background.
  unvisited: { backgroundColor: colors.borderStrong, opacity: 0.4 },
  current: { height: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { flexShrink: 1 },
  position: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
