import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ComponentProps, useMemo, useState } from 'react';
import type { PeriodStepper } from '../../components/PeriodStepper';

interface MonthStepper {
  monthStart: Date;
  stepperProps: ComponentProps<typeof PeriodStepper>;
}

/** Starts at the month of `now` and steps through any earlier one. */
export const useMonthStepper = (now: number): MonthStepper => {
  const [monthOffset, setMonthOffset] = useState(0);
  const startTime = addMonths(startOfMonth(now), monthOffset).getTime();
  const monthStart = useMemo(() => new Date(startTime), [startTime]);

  return {
    monthStart,
    stepperProps: {
      label: format(monthStart, 'MMMM yyyy'),
      unit: 'month',
      isNextDisabled: monthOffset === 0,
      onPrevious: () => setMonthOffset(monthOffset - 1),
      onNext: () => setMonthOffset(monthOffset + 1),
    },
  };
};
