import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { useStores } from '@/AppProvider';
import { GuestState } from '@/components/account/GuestState';
import { LoadingState } from '@/components/loading/LoadingState';
import { StepsCardSkeleton } from '@/components/routine/StepsCard';
import { useOpenNewRoutine } from '@/components/routine/useOpenNewRoutine';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { describeStreak, routinesCopy as copy } from '@/copy/routines';
import type { CalendarDate } from '@/domain/calendarDate';
import { getRoutineDay } from '@/domain/routines/routineDay';
import type { TabParamList } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { useRoutinesLoadStatus, useStreak, useTimeline } from '@/store/routines';
import { useToday } from '@/store/today';
import { radii } from '@/theme/layout';

import { RoutineCalendar } from './RoutineCalendar';
import { SelectedDaySection } from './SelectedDaySection';
import { TodaySection } from './TodaySection';

type RoutineScreenProps = BottomTabScreenProps<TabParamList, 'RoutineTab'>;

export function RoutineScreen(props: RoutineScreenProps) {
  const isMember = useAuth().status === 'member';
  const { isLoaded } = useRoutinesLoadStatus();

  if (isMember && isLoaded) return <RoutineOverview {...props} />;
  return (
    <Screen title={copy.title}>
      {isMember ? <RoutinesLoadingState /> : <GuestState reason="routine" />}
    </Screen>
  );
}

/** The selection is in the route's parameters, so that navigating here can set or reset it. */
function RoutineOverview({ navigation, route }: RoutineScreenProps) {
  const timeline = useTimeline();
  const today = useToday();
  const streak = useStreak(today);
  const openNewRoutine = useOpenNewRoutine();
  const refreshControl = useSyncRefreshControl();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const day = getRoutineDay(timeline, route.params?.date ?? today);
  const hasHistory = timeline.routines.length > 0 || timeline.stepVersions.length > 0;

  // Today is stored as no date, so that the selection follows it past midnight.
  const selectDate = (date: CalendarDate) =>
    navigation.setParams({ date: date === today ? undefined : date });

  return (
    <Screen
      title={copy.title}
      overline={describeStreak(streak)}
      scrollRef={scrollRef}
      refreshControl={refreshControl}
      titleAccessory={
        <IconButton icon={PlusIcon} aria-label={copy.newRoutine} onPress={() => openNewRoutine()} />
      }
    >
      {hasHistory && (
        <RoutineCalendar today={today} selectedDate={day.date} onSelect={selectDate} />
      )}
      {day.date === today ? (
        <TodaySection
          day={day}
          scrollRef={scrollRef}
          selectedRoutineId={route.params?.routineId}
          onSelectRoutine={(routineId) => navigation.setParams({ routineId })}
        />
      ) : (
        <SelectedDaySection day={day} today={today} onBackToToday={() => selectDate(today)} />
      )}
    </Screen>
  );
}

function RoutinesLoadingState() {
  const { refreshRoutines } = useStores().routines;
  const { fetchError } = useRoutinesLoadStatus();

  return (
    <LoadingState
      error={fetchError}
      errorTitle={copy.loadFailed}
      onRetry={refreshRoutines}
      skeleton={<RoutineSkeleton />}
    />
  );
}

function RoutineSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton height={164} radius={radii.card} />
        <Skeleton width="70%" height={38} />
      </SkeletonGroup>
      <StepsCardSkeleton />
    </>
  );
}
