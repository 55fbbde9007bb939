import ImageDown from 'lucide-react-native/icons/image-down';
import Share from 'lucide-react-native/icons/share-2';
import { type ReactElement, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { NoticeStrip } from '../../components/NoticeStrip';
import { PeriodStepper } from '../../components/PeriodStepper';
import { PermissionNotice } from '../../components/PermissionNotice';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { buildMonthlyOverview } from '../../domain/monthlyOverview';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { GUTTER } from '../../theme/spacing';
import { MonthlyCard } from './MonthlyCard';
import { useImageExport } from './useImageExport';
import { useMonthStepper } from './useMonthStepper';
import type { ProgressRecords } from './useProgressRecords';

interface MonthlySectionProps {
  records: ProgressRecords;
}

const MAX_CARD_WIDTH = 420;
const FRAME_BORDER_WIDTH = 1;

export const MonthlySection = ({ records }: MonthlySectionProps): ReactElement => {
  const { studyDays, progress, sessions, seals } = records;
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const { monthStart, stepperProps } = useMonthStepper(useNow());
  const cardRef = useRef<View>(null);
  const { activeAction, lastSaveResult, exportImage } = useImageExport(
    cardRef,
    `My month of study: ${stepperProps.label}`
  );
  const overview = useMemo(
    () =>
      buildMonthlyOverview(monthStart, {
        studyDays,
        progress: progress.values(),
        sessions: sessions.values(),
        seals: seals.values(),
      }),
    [monthStart, studyDays, progress, sessions, seals]
  );
  const availableWidth = windowWidth - 2 * (GUTTER + FRAME_BORDER_WIDTH);
  // A multiple of 4 gives the 4:5 card a whole height, and so no blended edge in the PNG.
  const cardWidth = Math.floor(Math.min(availableWidth, MAX_CARD_WIDTH) / 4) * 4;

  return (
    <>
      <SectionHeader title="Monthly overview" />
      <View role="group" aria-label="Monthly overview">
        <PeriodStepper {...stepperProps} />
        <View style={styles.frame}>
          <MonthlyCard ref={cardRef} overview={overview} width={cardWidth} />
        </View>
      </View>
      {lastSaveResult === 'denied' && (
        <PermissionNotice message="Waymark isn’t allowed to add to your photos, so the share sheet opens instead." />
      )}
      {lastSaveResult === 'failed' && (
        <NoticeStrip
          tone="warning"
          message="The image couldn’t be added to your photos, so the share sheet opened instead."
        />
      )}
      <Button
        label="Save as image"
        icon={ImageDown}
        isLoading={activeAction === 'save'}
        onPress={() => void exportImage('save')}
      />
      <Button
        variant="secondary"
        label="Share"
        icon={Share}
        isLoading={activeAction === 'share'}
        onPress={() => void exportImage('share')}
      />
      <Typography variant="caption" weight="regular" align="center">
        The image holds no names, notes or diary text.
      </Typography>
    </>
  );
};

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: RADII.group,
    borderWidth: FRAME_BORDER_WIDTH,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
