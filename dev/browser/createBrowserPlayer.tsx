import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';
import { createMediaPlayer } from '../../src/services/device/createMediaPlayer';
import type { MediaPlayer } from '../../src/types/player';

/**
 * The phone's adapter, with views that behave as on a phone. In a browser expo-video gives each
 * view a `<video>` of its own: all are audible, and removing one pauses the others.
 */
export const createBrowserPlayer = (): MediaPlayer => {
  const player = createMediaPlayer();

  const BrowserVideoView = (): ReactElement => {
    const containerRef = useRef<HTMLDivElement>(null);

    useLayoutEffect(() => {
      const video = containerRef.current?.querySelector('video');
      if (!video) return;
      // expo-video drops this promise, which rejects whenever a pause or a load interrupts it.
      video.play = () => HTMLMediaElement.prototype.play.call(video).catch(() => {});
    }, []);

    useEffect(() => {
      const video = containerRef.current?.querySelector('video');
      if (!video || video === document.querySelector('video')) return;
      // Only the first element, that of PlayerHost, is audible and controls the others.
      video.onplay = video.onpause = video.onseeking = video.onseeked = null;
      video.onvolumechange = video.onratechange = video.onwaiting = video.onerror = null;
      video.muted = true;
    }, []);

    return (
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
        <player.View />
      </div>
    );
  };

  return { ...player, View: BrowserVideoView };
};
