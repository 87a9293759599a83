import type { User } from '@/api/schema';

const MAX_GREETING_NAME_LENGTH = 14;

export const homeCopy = {
  scanCard: {
    overline: 'Takes seconds',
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

export function getHomeTitle(user: User | null, isWashDay: boolean) {
  if (!user) return { title: 'Know what’s inside', emphasis: 'inside' };
  if (isWashDay) return { title: 'It’s wash day', emphasis: 'wash day' };

  const [firstName = ''] = user.displayName.split(' ');
  const name = firstName.length > MAX_GREETING_NAME_LENGTH ? 'there' : firstName;
  // The leading space keeps a name such as "H" from matching inside "Hello".
  return { title: `Hello, ${name}`, emphasis: ` ${name}` };
}
