import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { Typography } from '../../src/components/Typography';
import { LIGHT_COLORS } from '../../src/theme/colors';
import { SHADOWS } from '../../src/theme/shadows';
import { SPACING } from '../../src/theme/spacing';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import type { BrowserDevice } from '../browser/createBrowserDevice';
import { MediaFaultControls } from './MediaFaultControls';
import { NotificationList } from './NotificationList';

interface FaultPanelProps {
  device: BrowserDevice;
}

const TOGGLE_KEY = 'F2';

/** Draws nothing until F2 is pressed or the address has `?faults`. It docks beside the app. */
export const FaultPanel = ({ device }: FaultPanelProps): ReactElement | null => {
  const [isOpen, setIsOpen] = useState(new URLSearchParams(window.location.search).has('faults'));

  useEffect(() => {
    const handleKeyDown = ({ key }: KeyboardEvent): void => {
      if (key === TOGGLE_KEY) setIsOpen(wasOpen => !wasOpen);
    };
    // A focused text field stops the event from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  if (!isOpen) return null;

  return (
    <ThemeProvider preference="light" fontScale={0.85}>
      <ScrollView
        role="complementary"
        aria-label="Fault panel"
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <Typography role="heading" variant="title">
            Fault panel
          </Typography>
          <IconButton icon={X} label="Close the fault panel" onPress={() => setIsOpen(false)} />
        </View>
        <MediaFaultControls device={device} />
        <NotificationList notifier={device.notifier} />
      </ScrollView>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 380,
    maxWidth: '100%',
    backgroundColor: LIGHT_COLORS.background,
    boxShadow: SHADOWS.dialog,
  },
  content: { gap: SPACING.lg, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
