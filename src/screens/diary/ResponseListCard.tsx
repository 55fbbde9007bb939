import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { ReviewResponse } from '../../domain/diaryEntry';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import type { Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { formatPreview } from './formatDiaryText';

interface ResponseListCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  emptyMessage: string;
  responses: ReviewResponse[];
}

/** Starts collapsed to a preview, so that the form below it is in view. */
export const ResponseListCard = ({
  icon,
  tone,
  title,
  emptyMessage,
  responses,
}: ResponseListCardProps): ReactElement => {
  const { colors, isNarrow } = useTheme();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const isEmpty = responses.length === 0;
  const preview = responses
    .map(({ text }) => formatPreview(text).replace(/\n/g, ' · '))
    .join(' · ');

  const summary = (
    <>
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.titles}>
        <Typography variant="row">{title}</Typography>
        {!isExpanded && (
          <Typography variant="secondary" color="textMuted" numberOfLines={isEmpty ? undefined : 2}>
            {isEmpty ? emptyMessage : preview}
          </Typography>
        )}
      </View>
    </>
  );

  return (
    <Card isPadded={false}>
      {isEmpty ? (
        <View style={styles.summary}>{summary}</View>
      ) : (
        <PressableArea
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          {summary}
          <Chevron size={18} color={colors.textMuted} />
        </PressableArea>
      )}
      {isExpanded &&
        responses.map(({ question, text }, index) => (
          <View key={index} style={styles.response}>
            <Typography variant="caption">{question}</Typography>
            <Typography variant="secondary" color="text" selectable>
              {text}
            </Typography>
          </View>
        ))}
    </Card>
  );
};

const useStyles = createStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  titles: { flex: 1, gap: 2 },
  response: {
    gap: SPACING.xs,
    marginHorizontal: 14,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
