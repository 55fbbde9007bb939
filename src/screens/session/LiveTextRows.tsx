import Footprints from 'lucide-react-native/icons/footprints';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { LiveSession, LiveTextField } from '../../domain/liveSession';
import { SESSION_TEXT_FIELDS } from './sessionTextFields';

interface LiveTextRowsProps {
  session: LiveSession;
  onEdit: (field: LiveTextField) => void;
}

const ROWS = [
  { field: 'notes', icon: NotebookPen, tone: 'primary' },
  { field: 'nextStep', icon: Footprints, tone: 'success' },
] as const;

/** Matches whole code points, so that an emoji is not split. */
const PREVIEW_PATTERN = /^[^]{0,140}/u;

const getPreview = (text: string): string => {
  const trimmedText = text.trim();
  const preview = PREVIEW_PATTERN.exec(trimmedText)?.[0] ?? '';
  return preview.replace(/\s+/g, ' ') + (preview.length < trimmedText.length ? '…' : '');
};

export const LiveTextRows = ({ session, onEdit }: LiveTextRowsProps): ReactElement => (
  <ListGroup>
    {ROWS.map(({ field, icon, tone }) => (
      <ListRow
        key={field}
        icon={icon}
        tone={tone}
        title={SESSION_TEXT_FIELDS[field].label}
        description={getPreview(session[field]) || SESSION_TEXT_FIELDS[field].placeholder}
        onPress={() => onEdit(field)}
      />
    ))}
  </ListGroup>
);
