import type { CurlPattern } from '@/api/schema';
import type { InstructionId, TemplateId } from '@/domain/routines/templates';

/** `name` is the routine's default name. */
export const templateCopy: Record<TemplateId, { title: string; hint: string; name: string }> = {
  washDay: { title: 'Wash day', hint: 'Cleanse to style', name: 'Wash day' },
  refresh: { title: 'Daily refresh', hint: 'Between washes', name: 'Daily refresh' },
  night: { title: 'Night', hint: 'Before you sleep', name: 'Night' },
  blank: { title: 'From scratch', hint: 'Your own steps', name: '' },
};

export const instructionTexts: Record<InstructionId, string> = {
  cleanseGently: 'One gentle, sulfate-free wash',
  cleanseScalp: 'Focus on your scalp',
  cleanseTwice: 'Lather your roots twice',
  conditionEnds: 'From mid-lengths to ends',
  detangle: 'Detangle from the ends up',
  moistureMask: 'Moisture mask for 20 minutes',
  proteinMask: 'Protein mask for 10 minutes',
  warmMask: 'Light mask under a warm towel',
  massageScalp: 'Two-minute scalp massage',
  lightLeaveIn: 'A light layer on wet hair',
  richLeaveIn: 'A rich layer on wet hair',
  mist: 'Mist until just damp',
  scrunch: 'Scrunch in a light gel',
  rake: 'Rake through, then scrunch',
  twist: 'Twist or coil in sections',
  reshape: 'Reshape flat spots by hand',
  looseBraid: 'Loose braid, satin pillowcase',
  pineapple: 'Pineapple with a satin scarf',
  bonnet: 'Chunky twists under a bonnet',
  sealEnds: 'A little oil on your ends',
};

export const newRoutineCopy = {
  title: 'Where shall we start?',
  emphasis: 'start',
  formatPreviewHeading: (curlPattern: CurlPattern | undefined) =>
    curlPattern ? `Suited to your ${curlPattern} hair` : 'Steps',
  previewHint: 'Next you can add your products, and change or reorder any step.',
  washDaysQuestion: 'Which days do you wash?',
  submit: 'Create routine',
};
