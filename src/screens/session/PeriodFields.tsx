import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import type { ManualSessionPeriod } from '../../domain/manualSession';
import { movePeriod } from '../../domain/manualSession';
import { DateTimeField } from './DateTimeField';
import { formatDuration } from './formatSession';

interface PeriodFieldsProps {
  value: ManualSessionPeriod;
  error: string | undefined;
  onChange: (value: ManualSessionPeriod) => void;
}

export const PeriodFields = ({ value, error, onChange }: PeriodFieldsProps): ReactElement => (
  <Card>
    <DateTimeField
      label="Start"
      value={value.startedAt}
      onChange={startedAt => onChange(movePeriod(value, startedAt))}
    />
    <DateTimeField
      label="End"
      value={value.endedAt}
      onChange={endedAt => onChange({ ...value, endedAt })}
    />
    {error ? (
      <Typography role="alert" aria-live="polite" variant="secondary" color="danger">
        {error}
      </Typography>
    ) : (
      <Typography variant="secondary">
        {`${formatDuration((value.endedAt - value.startedAt) / 1000)} toward your practice hours`}
      </Typography>
    )}
  </Card>
);
