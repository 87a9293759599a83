import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';

import type { IconComponent } from '@/components/ui/iconComponent';
import type { TemplateId } from '@/domain/routines/templates';

export const TEMPLATE_ICONS: Record<TemplateId, IconComponent> = {
  washDay: DropIcon,
  refresh: SunHorizonIcon,
  night: MoonStarsIcon,
  blank: PencilSimpleLineIcon,
};
