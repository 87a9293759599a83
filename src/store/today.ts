import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { useAppContext } from '@/AppProvider';
import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';

/** Returns the local date. It holds a timer, so call it once for a list and not in each row. */
export function useToday(): CalendarDate {
  const { subscribeToForeground } = useAppContext().services;
  const [today, setToday] = useState(() => toCalendarDate(new Date()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
    }

    function updateToday() {
      setToday(toCalendarDate(new Date()));
      scheduleUpdate();
    }

    scheduleUpdate();
    // In the background, timers are suspended and the time zone can change.
    const unsubscribe = subscribeToForeground(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [subscribeToForeground]);

  return today;
}
