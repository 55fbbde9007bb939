import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'description' | 'icon' | 'tone'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export const ToggleRow = ({ value, onValueChange, ...row }: ToggleRowProps): ReactElement => (
  <ListRow
    {...row}
    trailing={<Toggle label={row.title} value={value} onValueChange={onValueChange} />}
  />
);
