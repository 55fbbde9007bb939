import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DownloadIcon from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { DownloadFailure, DownloadSummary, WaitReason } from '../../domain/download';
import type { Tone } from '../../theme/tones';

interface DownloadDescription {
  label: string;
  explanation: string;
  icon: LucideIcon;
  tone: Tone;
}

type DownloadText = Pick<DownloadDescription, 'label' | 'explanation'>;

const WAIT_DESCRIPTIONS: Record<WaitReason, Omit<DownloadDescription, 'tone'>> = {
  offline: {
    label: 'Waiting for network',
    explanation: 'You’re offline. Downloads wait until you’re connected again.',
    icon: WifiOff,
  },
  cellular: {
    label: 'Waiting for Wi-Fi',
    explanation: 'You’re on mobile data, and downloads are set to Wi-Fi only.',
    icon: WifiOff,
  },
  unknownConnection: {
    label: 'Waiting for Wi-Fi',
    explanation: 'This connection may not be Wi-Fi. A VPN can hide which network you’re on.',
    icon: WifiOff,
  },
  serverUnreachable: {
    label: 'Waiting for network',
    explanation: 'The school’s server can’t be reached. Waymark keeps trying.',
    icon: CloudOff,
  },
};

const FAILURE_DESCRIPTIONS: Record<DownloadFailure, DownloadText> = {
  noSpace: {
    label: 'Not enough space',
    explanation: 'Free up some space on your phone, then try again.',
  },
  refused: {
    label: 'Download failed',
    explanation: 'The school’s server didn’t send a file. If it happens again, tell the school.',
  },
  invalidContent: {
    label: 'Download failed',
    explanation:
      'What arrived wasn’t the lesson. If this network has a sign-in page, sign in first.',
  },
  damaged: {
    label: 'Download damaged',
    explanation: 'The saved video couldn’t be played. It streams until you download it again.',
  },
  unexpected: { label: 'Download failed', explanation: 'The files couldn’t be saved.' },
};

const STATE_DESCRIPTIONS: Record<'none' | 'queued' | 'downloading' | 'done', DownloadDescription> =
  {
    none: { label: 'Download', explanation: '', icon: DownloadIcon, tone: 'neutral' },
    queued: {
      label: 'Queued',
      explanation: 'Starts as soon as another download finishes.',
      icon: Clock,
      tone: 'neutral',
    },
    downloading: {
      label: 'Downloading',
      explanation: 'Keep Waymark open until it finishes.',
      icon: DownloadIcon,
      tone: 'primary',
    },
    done: {
      label: 'Downloaded',
      explanation: 'Saved on this phone, ready to study offline.',
      icon: CircleArrowDown,
      tone: 'success',
    },
  };

export const describeDownload = ({
  state,
  waitReason = 'offline',
  failure = 'unexpected',
}: Pick<DownloadSummary, 'state' | 'waitReason' | 'failure'>): DownloadDescription => {
  if (state === 'waitingNetwork') return { ...WAIT_DESCRIPTIONS[waitReason], tone: 'warning' };
  if (state === 'failed')
    return { ...FAILURE_DESCRIPTIONS[failure], icon: CircleAlert, tone: 'danger' };
  return STATE_DESCRIPTIONS[state];
};

export const OVERRIDE_ACTIONS: Partial<Record<WaitReason, { label: string; icon: LucideIcon }>> = {
  cellular: { label: 'Use mobile data', icon: Smartphone },
  unknownConnection: { label: 'Download anyway', icon: DownloadIcon },
};
