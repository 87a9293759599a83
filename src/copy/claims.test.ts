import type { ClaimCheck, ClaimKind, ClaimReason, FreeOfGroup } from '@/api/schema';
import { createClaimCheck } from '@test/factories/claims';
import { createIngredient, createLabel } from '@test/factories/labels';

import { describeClaimCheck } from './claims';

/** The label is water followed by `names`, all of which are the evidence. */
function describeCheck(fields: Partial<ClaimCheck>, names: string[]) {
  const label = createLabel(['Water', ...names].map((name) => createIngredient({ name })));
  const evidence = names.map((name, index) => ({ name, position: index + 2 }));
  return describeClaimCheck(createClaimCheck({ evidence, ...fields }), label);
}

test.each<[ClaimKind, ClaimReason, string[], string]>([
  ['moisture', 'in-first-five', ['Honey'], 'Honey is in the first five.'],
  ['moisture', 'in-first-five', ['Honey', 'Urea'], 'Honey and urea are in the first five.'],
  [
    'moisture',
    'only-after-first-five',
    ['Honey'],
    'No humectant or emollient in the first five. Honey is 2nd of 2.',
  ],
  ['moisture', 'absent', [], 'No humectant or emollient found on the list.'],
  ['moisture', 'incomplete-label', [], 'We need the full ingredient list to check this.'],
  ['repair', 'present', ['Keratin'], 'Gets its protein from keratin.'],
  ['repair', 'protein-alternative', ['Serine'], 'No protein, but serine can support the strand.'],
  ['definition', 'present', ['PVP'], 'Gets its hold from PVP.'],
  ['definition', 'absent', [], 'No hold ingredient found on the list.'],
  ['frizz-control', 'absent', [], 'No smoothing ingredient found on the list.'],
  [
    'volume',
    'no-heavy-in-first-five',
    [],
    'No butter, oil, wax or heavy silicone in the first five.',
  ],
  ['volume', 'heavy-in-first-five', ['Wax'], 'Wax is in the first five, and may weigh hair down.'],
  ['detangling', 'present', ['Polyquaternium-7'], 'Gets its slip from polyquaternium-7.'],
  ['named-ingredient', 'present', ['Honey'], 'Honey is 2nd of 2.'],
  ['named-ingredient', 'absent', [], 'An ingredient it names isn’t on our list.'],
  [
    'named-ingredient',
    'unknown-ingredients',
    ['X', 'Y'],
    'Not found, but 2 ingredients are unknown.',
  ],
  ['other', 'not-checkable', [], 'We can’t check this from an ingredient list.'],
])('describes a %s claim with reason %s and evidence %j', (kind, reason, names, expected) => {
  expect(describeCheck({ kind, reason }, names)).toBe(expected);
});

test.each<[FreeOfGroup, ClaimReason, string[], string]>([
  ['drying-alcohols', 'group-absent', [], 'No drying alcohols found on the list.'],
  [
    'drying-alcohols',
    'fatty-alcohol-present',
    ['Cetyl Alcohol'],
    'No drying alcohols. Cetyl alcohol is the fatty kind, which softens hair.',
  ],
  [
    'sulfates',
    'sulfonate-present',
    ['Olefin Sulfonate'],
    'No sulfates, but olefin sulfonate can clean just as strongly.',
  ],
  [
    'silicones',
    'contradicted',
    ['Dimethicone'],
    'This claim and our ingredient list disagree. Check your bottle for dimethicone.',
  ],
  ['parabens', 'unknown-ingredients', ['X'], 'No parabens found, but 1 ingredient is unknown.'],
])('describes a claim to be free of %s with reason %s', (freeOfGroup, reason, names, expected) => {
  expect(describeCheck({ kind: 'free-of', freeOfGroup, reason }, names)).toBe(expected);
});

test('names may-contain evidence, which has no position', () => {
  const evidence = [{ name: 'Dimethicone', position: null }];

  expect(describeCheck({ kind: 'free-of', reason: 'may-contain', evidence }, [])).toBe(
    'The label says that it may contain dimethicone.',
  );
});

test('uses the common name of the evidence', () => {
  const name = 'Butyrospermum Parkii Butter';
  const label = createLabel([createIngredient({ name, commonName: 'Shea butter' })]);
  const check = createClaimCheck({ reason: 'in-first-five', evidence: [{ name, position: 1 }] });

  expect(describeClaimCheck(check, label)).toBe('Shea butter is in the first five.');
});
