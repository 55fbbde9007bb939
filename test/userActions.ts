import { fireEvent, screen } from '@testing-library/react-native';
import { advanceFrames } from './renderScreen';

export const pressButton = async (name, container = screen) => {
  fireEvent.press(container.getByRole('button', { name }));
  await advanceFrames();
};
