import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';

import { TEMPLATE_ICONS } from '@/components/routine/templateIcons';
import { useOpenNewRoutine } from '@/components/routine/useOpenNewRoutine';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { templateCopy } from '@/copy/newRoutine';
import { routinesCopy } from '@/copy/routines';
import { listTemplateSteps, TEMPLATE_IDS } from '@/domain/routines/templates';
import { useProfile } from '@/store/profile';

export function FirstRoutineSection() {
  const openNewRoutine = useOpenNewRoutine();
  const { profile } = useProfile();
  const { title, emphasis, message } = routinesCopy.empty;

  return (
    <>
      <EmptyState icon={ListChecksIcon} title={title} emphasis={emphasis} message={message} />
      <ListCard>
        {TEMPLATE_IDS.map((templateId) => {
          const stepCount = listTemplateSteps(templateId, profile).length;
          return (
            <ListRow
              key={templateId}
              icon={TEMPLATE_ICONS[templateId]}
              title={templateCopy[templateId].title}
              subtitle={templateCopy[templateId].hint}
              value={stepCount > 0 ? routinesCopy.formatStepCount(stepCount) : undefined}
              onPress={() => openNewRoutine({ templateId })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
