import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

test('calls onPress when pressed', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press while loading', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
