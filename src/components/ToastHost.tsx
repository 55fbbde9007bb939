import { type ReactElement, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { SPACING } from '../theme/spacing';
import { ContentVisibilityContext } from './ContentVisibilityContext';
import type { NoticeTone } from './noticeIcons';
import { ToastCard } from './ToastCard';

/** Shows the messages of `showToast`. Rendered once, after the navigator. */
export const ToastHost = (): ReactElement => {
  const { top } = useSafeAreaInsets();
  const isContentVisible = useContext(ContentVisibilityContext);

  // The library keeps a hidden toast mounted off screen, where screen readers would still find it.
  const renderNotice = ({
    text1 = '',
    props,
    isVisible,
  }: ToastConfigParams<{ tone: NoticeTone }>) =>
    isVisible && isContentVisible && <ToastCard message={text1} tone={props.tone} />;

  return <Toast type="notice" config={{ notice: renderNotice }} topOffset={top + SPACING.sm} />;
};
