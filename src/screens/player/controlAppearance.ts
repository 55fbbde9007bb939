import type { ColorToken } from '../../theme/colors';

/** Where a control is drawn: over the video, or on a card. */
export type ControlAppearance = 'video' | 'surface';

type ControlColors = Record<
  'content' | 'fill' | 'onFill' | 'progress' | 'track' | 'chip',
  ColorToken
>;

export const CONTROL_COLORS: Record<ControlAppearance, ControlColors> = {
  video: {
    content: 'onVideo',
    fill: 'onVideo',
    onFill: 'onBrand',
    progress: 'brand',
    track: 'videoTrack',
    chip: 'onBrand',
  },
  surface: {
    content: 'textBody',
    fill: 'primary',
    onFill: 'onFill',
    progress: 'primary',
    track: 'track',
    chip: 'surfaceMuted',
  },
};
