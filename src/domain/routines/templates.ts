import type { HairProfile, StepAction } from '@/api/schema';

import { createRecurrence, type StepRecurrence } from './recurrence';

export const TEMPLATE_IDS = ['washDay', 'refresh', 'night', 'blank'] as const;

const ACTIONS_BY_INSTRUCTION = {
  cleanseGently: 'cleanse',
  cleanseScalp: 'cleanse',
  cleanseTwice: 'cleanse',
  conditionEnds: 'condition',
  detangle: 'condition',
  moistureMask: 'treat',
  proteinMask: 'treat',
  warmMask: 'treat',
  massageScalp: 'treat',
  lightLeaveIn: 'leave-in',
  richLeaveIn: 'leave-in',
  mist: 'leave-in',
  scrunch: 'style',
  rake: 'style',
  twist: 'style',
  reshape: 'style',
  looseBraid: 'style',
  pineapple: 'style',
  bonnet: 'style',
  sealEnds: 'seal',
} as const satisfies Record<string, StepAction>;

const INSTRUCTIONS_BY_TEXTURE = {
  wavy: { styling: 'scrunch', night: 'looseBraid' },
  curly: { styling: 'rake', night: 'pineapple' },
  coily: { styling: 'twist', night: 'bonnet' },
} as const;

const CLEANSING_BY_SCALP = {
  dry: 'cleanseGently',
  balanced: 'cleanseScalp',
  oily: 'cleanseTwice',
} as const;

/** Stands for a member who has no profile yet. */
const NEUTRAL_PROFILE: HairProfile = {
  curlPattern: '3B',
  porosity: 'medium',
  density: 'medium',
  thickness: 'medium',
  scalp: 'balanced',
  goals: [],
  avoid: [],
  customAvoid: [],
};

export type TemplateId = (typeof TEMPLATE_IDS)[number];
export type InstructionId = keyof typeof ACTIONS_BY_INSTRUCTION;

export interface TemplateStep extends StepRecurrence {
  action: StepAction;
  instructionId: InstructionId;
}

export function listTemplateSteps(
  templateId: TemplateId,
  profile: HairProfile | null,
): TemplateStep[] {
  const recurrence = createRecurrence(templateId === 'washDay' ? 'wash-day' : 'daily');
  return selectInstructions(templateId, profile ?? NEUTRAL_PROFILE)
    .filter((instructionId) => instructionId !== null)
    .map((instructionId) => ({
      instructionId,
      action: ACTIONS_BY_INSTRUCTION[instructionId],
      ...recurrence,
    }));
}

/** A null element is an optional step that `profile` does not need. */
function selectInstructions(
  templateId: TemplateId,
  profile: HairProfile,
): (InstructionId | null)[] {
  const { porosity, thickness, scalp, goals } = profile;
  const texture = getTexture(profile);
  const needsLightProducts = texture === 'wavy' || thickness === 'fine';
  const sealing = porosity === 'high' ? 'sealEnds' : null;

  switch (templateId) {
    case 'washDay':
      return [
        CLEANSING_BY_SCALP[scalp],
        needsLightProducts ? 'conditionEnds' : 'detangle',
        selectMask(profile),
        needsLightProducts || porosity === 'low' ? 'lightLeaveIn' : 'richLeaveIn',
        INSTRUCTIONS_BY_TEXTURE[texture].styling,
        sealing,
      ];
    case 'refresh':
      return ['mist', 'reshape', needsLightProducts ? null : sealing];
    case 'night':
      return [
        scalp === 'dry' || goals.includes('growth') ? 'massageScalp' : null,
        INSTRUCTIONS_BY_TEXTURE[texture].night,
      ];
    case 'blank':
      return [];
  }
}

function selectMask({ porosity, goals, avoid }: HairProfile): InstructionId | null {
  const needsRepair = goals.includes('repair');
  if (needsRepair && !avoid.includes('protein')) return 'proteinMask';
  if (porosity === 'low') return 'warmMask';
  return needsRepair || goals.includes('moisture') ? 'moistureMask' : null;
}

function getTexture({ curlPattern }: HairProfile): keyof typeof INSTRUCTIONS_BY_TEXTURE {
  if (curlPattern.startsWith('2')) return 'wavy';
  return curlPattern.startsWith('3') ? 'curly' : 'coily';
}
