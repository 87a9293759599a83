const MAX_GREETING_NAME_LENGTH = 14;

export const homeCopy = {
  washDayTitle: { title: 'It’s wash day', emphasis: 'wash day' },
  guestTitle: { title: 'Know what’s inside', emphasis: 'inside' },
  offline: 'You’re offline. Showing what’s saved on your phone.',
  scanCard: {
    overline: 'Start here',
    title: 'Scan your first bottle',
    emphasis: 'first',
    message: 'See what’s really in it, and how it suits your hair.',
    action: 'Scan a product',
  },
  catalog: {
    title: 'From the catalog',
    browse: 'Browse',
    failed: 'The catalog didn’t load',
    empty: 'The catalog is still empty. Scan a product to add the first one.',
  },
  howItWorks: {
    title: 'How it works',
    profile: {
      title: 'Tell us about your hair',
      subtitle: 'Five quick steps, from curl to goals.',
    },
    scan: { title: 'Scan or search a product', subtitle: 'We read the label, not the marketing.' },
    score: { title: 'Get a score you can check', subtitle: 'See how every point adds up.' },
  },
};

/** Greets by first name, unless that is too long for a title. */
export function getGreeting(displayName: string): { title: string; emphasis: string } {
  const [firstName = ''] = displayName.split(' ');
  if (firstName.length > MAX_GREETING_NAME_LENGTH)
    return { title: 'Hello there', emphasis: 'there' };
  return { title: `Hello, ${firstName}`, emphasis: ` ${firstName}` };
}
