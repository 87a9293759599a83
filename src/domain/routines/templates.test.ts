import type { HairProfile } from '@/api/schema';
import { createProfile } from '@test/factories/users';

import { listTemplateSteps, type InstructionId, type TemplateId } from './templates';

test.each<[TemplateId, Partial<HairProfile>, InstructionId]>([
  ['washDay', { scalp: 'dry' }, 'cleanseGently'],
  ['washDay', { thickness: 'fine' }, 'conditionEnds'],
  ['washDay', { porosity: 'low' }, 'warmMask'],
  ['washDay', { porosity: 'high' }, 'sealEnds'],
  ['washDay', { goals: ['repair'] }, 'proteinMask'],
  ['washDay', { goals: ['repair'], avoid: ['protein'] }, 'moistureMask'],
  ['washDay', { curlPattern: '2B' }, 'scrunch'],
  ['refresh', { curlPattern: '4C', porosity: 'high' }, 'sealEnds'],
  ['night', { curlPattern: '4A' }, 'bonnet'],
  ['night', { goals: ['growth'] }, 'massageScalp'],
])('the %s template for %j has %s', (templateId, overrides, expectedId) => {
  const steps = listTemplateSteps(templateId, createProfile(overrides));

  expect(steps.map(({ instructionId }) => instructionId)).toContain(expectedId);
});

test('a member without a profile gets the basic wash steps, on wash days', () => {
  const expectedActions = ['cleanse', 'condition', 'leave-in', 'style'];

  expect(listTemplateSteps('washDay', null)).toMatchObject(
    expectedActions.map((action) => ({ action, frequency: 'wash-day' })),
  );
});
