import type { ComponentType } from 'react';

import { setClock } from './clock';
import { createTestContext, type TestContextOptions } from './createTestContext';
import { createRoutineRoutes, type RoutineOptions } from './factories/routines';
import { renderScreen } from './renderWithApp';

/** Renders `Screen` at noon on Tuesday, 2026-03-10, for a member who has the given records. */
export async function renderWithRoutines<TProps>(
  Screen: ComponentType<TProps>,
  records: RoutineOptions = {},
  { params, routes, ...options }: TestContextOptions & { params?: object } = {},
) {
  setClock('2026-03-10T12:00');
  const context = await createTestContext({
    ...options,
    routes: { ...createRoutineRoutes(records), ...routes },
  });
  const getTimeline = () => context.getStores().routines.state.getState().timeline;
  return {
    ...(await renderScreen(Screen, context, params)),
    context,
    getRoutines: () => getTimeline().routines,
    getLatestSchedule: () => getTimeline().scheduleVersions[0]?.schedule,
  };
}
