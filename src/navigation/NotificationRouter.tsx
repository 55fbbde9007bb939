import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { ContentVisibilityContext } from '../components/ContentVisibilityContext';
import { useHasOpenOverlay } from '../components/openOverlays';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';

/** Opens the screen of a tapped notification. A tap waits for the app lock and any dialog. */
export const NotificationRouter = (): null => {
  const { notifier } = useServices();
  const { notificationTaps } = useAccount();
  const navigation = useNavigation();
  const isContentVisible = useContext(ContentVisibilityContext);
  const hasOpenOverlay = useHasOpenOverlay();

  useEffect(() => {
    if (!isContentVisible || hasOpenOverlay) return;

    const openTappedScreen = (): void => {
      const target = notificationTaps.takeTap();
      switch (target?.screen) {
        case 'Event':
          return navigation.navigate('Event', { eventId: target.eventId });
        case 'Prompt':
          return navigation.navigate('Prompt', { promptId: target.promptId });
        case 'WeeklyReview':
          // Of two open forms of one review, the lower would save stale text.
          return navigation.navigate(
            'WeeklyReview',
            { weekStart: target.weekStart },
            { pop: true }
          );
      }
    };

    openTappedScreen();
    return notifier.subscribeToTaps(openTappedScreen);
  }, [isContentVisible, hasOpenOverlay, navigation, notificationTaps, notifier]);

  return null;
};
