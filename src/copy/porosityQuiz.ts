import type { Porosity } from '@/api/schema';

const questions: { title: string; answers: Record<Porosity, string> }[] = [
  {
    title: 'In the shower, your hair…',
    answers: {
      low: 'Takes a while to get fully wet',
      medium: 'Is wet through in about a minute',
      high: 'Is soaked almost at once',
    },
  },
  {
    title: 'Left to air-dry, it takes…',
    answers: { low: 'Most of the day', medium: 'A few hours', high: 'Hardly any time' },
  },
  {
    title: 'Creams and oils tend to…',
    answers: {
      low: 'Sit on top and build up',
      medium: 'Sink in and last for days',
      high: 'Vanish, leaving it dry again',
    },
  },
];

export const porosityQuizCopy = {
  open: { title: 'I’m not sure', subtitle: 'Find out in three quick questions.' },
  title: 'Porosity quiz',
  questions,
  formatQuestionNumber: (number: number) => `Question ${number} of ${questions.length}`,
  previous: 'Previous',
  resultOverline: 'Your answers point to',
  accept: 'Use this result',
  restart: 'Start over',
};
