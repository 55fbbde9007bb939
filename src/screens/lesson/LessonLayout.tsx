import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Dimensions, type ScrollView, View } from 'react-native';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { BackHeader } from '../../components/BackHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { LessonLocation } from '../../domain/course';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyles } from '../../theme/createStyles';
import { BUTTON_HEIGHT, GUTTER, SPACING } from '../../theme/spacing';
import { AttachmentList } from './AttachmentList';
import { LessonBody } from './LessonBody';
import { LessonFooter } from './LessonFooter';
import { LessonNotes } from './LessonNotes';
import { LessonTitleBlock } from './LessonTitleBlock';

interface LessonLayoutProps {
  location: LessonLocation;
  player: ReactElement | undefined;
  onLessonChange: (lessonId: string) => void;
}

/** On a shorter window, a pinned video leaves too little room for the text. */
const MIN_PINNED_PLAYER_WINDOW_HEIGHT = 700;

export const LessonLayout = ({
  location,
  player,
  onLessonChange,
}: LessonLayoutProps): ReactElement => {
  const lessonId = location.lesson.id;
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledLessonId = useRef(lessonId);
  const isMotionReduced = useReducedMotion();
  // Read once: fullscreen rotates the window, and moving the player would remount it.
  const [isPlayerPinned] = useState(
    () => Dimensions.get('window').height >= MIN_PINNED_PLAYER_WINDOW_HEIGHT
  );

  useEffect(() => {
    if (lessonId === scrolledLessonId.current) return;
    scrolledLessonId.current = lessonId;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [lessonId]);

  const header = (
    <>
      <BackHeader
        title={location.module.title}
        actions={
          <IconButton
            icon={NotebookPen}
            label="Go to your notes"
            onPress={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}
          />
        }
      />
      {isPlayerPinned && player ? player : <View style={styles.divider} />}
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        <View style={styles.footer}>
          <AfterFirstFrame>
            <LessonFooter location={location} onLessonChange={onLessonChange} />
          </AfterFirstFrame>
        </View>
      }
      background="surface"
      isPadded={false}
      scrollRef={scrollRef}
    >
      {!isPlayerPinned && player}
      <View style={styles.sections}>
        <LessonTitleBlock location={location} />
        <AfterFirstFrame>
          <AttachmentList lessonId={lessonId} />
        </AfterFirstFrame>
        <LessonBody key={lessonId} location={location} />
        <AfterFirstFrame>
          {/* No key: a note being written stays open when autoplay changes the lesson. */}
          <LessonNotes lessonId={lessonId} />
        </AfterFirstFrame>
      </View>
    </Screen>
  );
};

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  // Reserves the height that its buttons have up to font scale 1.4.
  footer: { minHeight: BUTTON_HEIGHT },
  sections: { gap: SPACING.xl, padding: GUTTER, paddingBottom: SPACING.xxl },
}));
