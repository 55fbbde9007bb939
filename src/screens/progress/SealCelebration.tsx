import { type ReactElement, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ContentVisibilityContext } from '../../components/ContentVisibilityContext';
import { useHasOpenOverlay } from '../../components/openOverlays';
import { showToast } from '../../components/showToast';
import { type Seal, sortBySignificance } from '../../domain/seals';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { formatCount } from '../../utils/formatText';
import { CelebrationDialog } from './CelebrationDialog';

/** Lets a closing modal or a screen transition finish, and joins seals that arrive together. */
export const ANNOUNCEMENT_DELAY_MS = 700;

/** Announces each new seal once, when that interrupts nothing. */
export const SealCelebration = (): ReactElement | null => {
  const { seals, stores, services } = useAccount();
  const isContentVisible = useContext(ContentVisibilityContext);
  const isSessionLive = useStore(stores.liveSession, session => session !== null);
  const isFullscreen = usePlayback(state => state.isFullscreen);
  const hasOpenOverlay = useHasOpenOverlay();
  const pendingSeals = useStore(
    seals.store,
    useShallow(({ records }) => [...records.values()].filter(seal => seal.pendingAnnouncement))
  );
  const [shownSeals, setShownSeals] = useState<Seal[]>([]);
  const isUserBusy = !isContentVisible || isSessionLive || isFullscreen;
  const canAnnounce = !isUserBusy && !hasOpenOverlay && shownSeals.length === 0;

  useEffect(() => {
    if (!canAnnounce || pendingSeals.length === 0) return;
    const timer = setTimeout(() => {
      if (pendingSeals.some(seal => seal.pendingAnnouncement === 'dialog')) {
        services.haptics.playSuccess();
        setShownSeals(pendingSeals);
      } else {
        showToast(
          `${formatCount(pendingSeals.length, 'seal')} from earlier study added to Progress.`
        );
        seals.markAnnounced(pendingSeals);
      }
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canAnnounce, pendingSeals, seals, services]);

  const closeDialog = (): void => {
    seals.markAnnounced(shownSeals);
    setShownSeals([]);
  };

  const [mainSeal] = sortBySignificance(
    shownSeals.filter(seal => seal.pendingAnnouncement === 'dialog')
  );
  if (!mainSeal || isUserBusy) return null;

  return (
    <CelebrationDialog
      seal={mainSeal}
      otherSealCount={shownSeals.length - 1}
      onClose={closeDialog}
    />
  );
};
