import type { CheckIcon } from 'phosphor-react-native/src/icons/Check';

/** Any Phosphor icon. */
export type IconComponent = typeof CheckIcon;
