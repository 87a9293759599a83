import { fireEvent, screen } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

export async function pressButton(name: AccessibleName) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressOption(name: AccessibleName) {
  await fireEvent.press(await screen.findByRole(/^(radio|checkbox)$/, { name }));
}

/** Replaces the text of each field, by label. */
export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
