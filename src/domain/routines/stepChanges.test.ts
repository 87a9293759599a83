import * as fc from 'fast-check';

import type { ArchivedStep } from '@/api/schema';
import { createRoutine, createStep, createTimeline } from '@test/factories/routines';

import { addDays } from '../calendarDate';
import { getRoutineDay } from './routineDay';
import { applyStepChanges, moveStep, upsertStep } from './stepChanges';

const TODAY = '2026-03-10';

test('a change archives the previous version and starts a new one today', () => {
  const step = createStep({ text: 'Before' });
  const routine = createRoutine({ name: 'Night', steps: [step] });

  expect(applyStepChanges(routine, [{ ...step, text: 'After' }], TODAY)).toEqual({
    steps: [{ ...step, text: 'After', validFrom: TODAY }],
    archivedSteps: [
      { ...step, validTo: TODAY, routineId: routine.id, routineName: 'Night', order: 0 },
    ],
  });
});

test('reordering starts no version', () => {
  const [first, second] = [createStep(), createStep()];

  const result = applyStepChanges(
    createRoutine({ steps: [first, second] }),
    [second, first],
    TODAY,
  );

  expect(result).toEqual({ steps: [second, first], archivedSteps: [] });
});

test.each([TODAY, '2026-03-11'])('a version valid from %s is changed in place', (validFrom) => {
  const step = createStep({ validFrom });
  const changedStep = { ...step, text: 'After' };

  const result = applyStepChanges(createRoutine({ steps: [step] }), [changedStep], TODAY);

  expect(result).toEqual({ steps: [changedStep], archivedSteps: [] });
});

test('no sequence of daily edits changes the steps of an earlier day', () => {
  const draftArbitrary = fc
    .record({
      id: fc.constantFrom('a', 'b', 'c'),
      text: fc.constantFrom('Mist', 'Oil'),
      frequency: fc.constantFrom('daily' as const, 'weekly' as const),
    })
    .map((fields) => createStep({ ...fields, weekday: 3 }));
  const draftsArbitrary = fc.uniqueArray(draftArbitrary, { selector: ({ id }) => id });
  const editsByDayArbitrary = fc.array(fc.array(draftsArbitrary, { maxLength: 2 }));

  fc.assert(
    fc.property(editsByDayArbitrary, (editsByDay) => {
      const routine = createRoutine();
      const archivedSteps: ArchivedStep[] = [];
      const listStepTexts = (dayIndex: number) =>
        getRoutineDay(
          createTimeline({ routines: [routine], archivedSteps }),
          addDays(TODAY, dayIndex),
        )
          .dueSteps.map(({ step }) => `${step.id}: ${step.text}`)
          .sort();

      const expectedTexts = editsByDay.map((edits, dayIndex) => {
        for (const drafts of edits) {
          const result = applyStepChanges(routine, drafts, addDays(TODAY, dayIndex));
          routine.steps = result.steps;
          archivedSteps.push(...result.archivedSteps);
        }
        return listStepTexts(dayIndex);
      });

      expect(editsByDay.map((_, dayIndex) => listStepTexts(dayIndex))).toEqual(expectedTexts);
    }),
    { seed: 1 },
  );
});

test('moveStep puts a step at the given index', () => {
  const [first, second, third] = [createStep(), createStep(), createStep()];

  expect(moveStep([first, second, third], first.id, 2)).toEqual([second, third, first]);
});

test('upsertStep keeps the index of a changed step', () => {
  const [first, second] = [createStep(), createStep()];
  const changedStep = { ...first, text: 'After' };

  expect(upsertStep([first, second], changedStep)).toEqual([changedStep, second]);
});
