import { render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from '@/components/ui/TextField';

test('replaces the hint with the error', async () => {
  await render(<TextField label="Email" hint="We never share it." error="Enter your email." />);

  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.queryByText('We never share it.')).not.toBeOnTheScreen();
});

test('counts characters past the limit', async () => {
  await render(<TextField label="Note" value="Soft curls" characterLimit={5} />);

  expect(screen.getByText('10 / 5')).toBeOnTheScreen();
});

test('reveals a password on request', async () => {
  await render(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
