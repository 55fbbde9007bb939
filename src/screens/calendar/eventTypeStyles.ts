import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { EventType } from '../../domain/contentDocuments';

interface EventTypeStyle {
  /** Both a tone and the name of that tone's color. */
  tone: 'success' | 'accent' | 'warning';
  icon: LucideIcon;
}

export const EVENT_TYPE_STYLES: Record<EventType, EventTypeStyle> = {
  inPerson: { tone: 'success', icon: MapPin },
  broadcast: { tone: 'accent', icon: Video },
  mentoring: { tone: 'warning', icon: Users },
};
