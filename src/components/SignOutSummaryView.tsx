import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SignOutSummary } from '../services/account/prepareSignOut';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { formatCount } from '../utils/formatText';
import { NoticeStrip } from './NoticeStrip';
import { Typography } from './Typography';

interface SignOutSummaryViewProps {
  summary: SignOutSummary;
}

const listCountLabels = (summary: SignOutSummary): string[] =>
  [
    { count: summary.diaryEntryCount, singular: 'diary entry', plural: 'diary entries' },
    { count: summary.answerCount, singular: 'answer' },
    { count: summary.lessonNoteCount, singular: 'lesson note' },
    { count: summary.sessionCount, singular: 'coaching session' },
    { count: summary.downloadCount, singular: 'download' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, singular, plural }) => formatCount(count, singular, plural));

export const SignOutSummaryView = ({ summary }: SignOutSummaryViewProps): ReactElement => {
  const styles = useStyles();
  const countLabels = listCountLabels(summary);

  return (
    <>
      {/* First, so that large text cannot push it out of the dialog's viewport. */}
      {summary.unsyncedLessonCount > 0 && (
        <NoticeStrip
          tone="warning"
          message={`Your progress in ${formatCount(summary.unsyncedLessonCount, 'lesson')} hasn’t reached the school. Go online first to keep it.`}
        />
      )}
      {countLabels.length > 0 && (
        <View style={styles.list}>
          {countLabels.map(label => (
            <View key={label} style={styles.item}>
              <View style={styles.bullet} />
              <Typography variant="row" style={styles.text}>
                {label}
              </Typography>
            </View>
          ))}
        </View>
      )}
      {summary.unsyncedLessonCount === 0 && (
        <NoticeStrip tone="success" message="Your lesson progress is safe with the school." />
      )}
      {summary.isRankingChoiceUnsynced && (
        <NoticeStrip
          tone="warning"
          message="Your choice about showing in the ranking hasn’t reached the school yet."
        />
      )}
    </>
  );
};

const useStyles = createStyles(({ colors }) => ({
  list: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bullet: { width: 6, height: 6, borderRadius: RADII.round, backgroundColor: colors.danger },
  text: { flex: 1 },
}));
