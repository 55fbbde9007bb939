import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { MonthGrid } from './MonthGrid';

it.each([
  ['a month that starts on a Monday', new Date(2027, 1, 15), 28],
  ['a month that starts on a Sunday', new Date(2027, 7, 1), 31],
  ['a month with a clock change', new Date(2027, 9, 31, 23), 31],
  ['a leap February', new Date(2028, 1, 1), 29],
])('renders each day of %s once, in order', (_description, month, dayCount) => {
  render(<MonthGrid month={month} renderDay={date => <Text>{date.getDate()}</Text>} />);

  const days = screen.getAllByText(/^\d+$/).map(cell => cell.props.children);

  expect(days).toEqual(Array.from({ length: dayCount }, (_, index) => index + 1));
});
