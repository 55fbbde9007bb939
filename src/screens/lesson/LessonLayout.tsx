import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import { Dimensions, type ScrollView, StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { LessonLocation } from '../../domain/course';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { GUTTER, SPACING } from '../../theme/spacing';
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
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  // Read once: fullscreen rotates the window, and moving the player would remount it.
  const [isPlayerPinned] = useState(
    () => Dimensions.get('window').height >= MIN_PINNED_PLAYER_WINDOW_HEIGHT
  );
  // The frame is drawn first; the sections follow in an interruptible render.
  const areSectionsReady = useDeferredValue(lessonId, '') === lessonId;

  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [lessonId]);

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
      {isPlayerPinned && <View style={isKeyboardVisible && styles.collapsed}>{player}</View>}
    </>
  );

  return (
    <Screen
      header={header}
      footer={<LessonFooter location={location} onLessonChange={onLessonChange} />}
      background="surface"
      isPadded={false}
      scrollRef={scrollRef}
    >
      {!isPlayerPinned && player}
      <View key={lessonId} style={styles.sections}>
        <LessonTitleBlock location={location} />
        {areSectionsReady && (
          <>
            <AttachmentList lessonId={lessonId} />
            <LessonBody location={location} />
            <LessonNotes lessonId={lessonId} />
          </>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
  sections: { gap: SPACING.xl, padding: GUTTER, paddingBottom: SPACING.xxl },
});
