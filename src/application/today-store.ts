import { createStore, useStore } from 'zustand';

import type { CalendarDate } from '../domain/dates/calendar-date';
import type { Clock } from '../infrastructure/services/clock';
import { type Application, defineSingleton, useApplication } from './application';

const MS_PER_MINUTE = 60_000;

interface TodayState {
  today: CalendarDate;
  utcOffsetMs: number;
}

function readTodayState(clock: Clock): TodayState {
  const timestamp = clock.getTimestamp();
  const timeZone = clock.getTimeZone();
  return { today: timeZone.toWallClockTime(timestamp).date, utcOffsetMs: timeZone.getUtcOffsetMs(timestamp) };
}

/** Notifies subscribers when the local date or the UTC offset changes. */
export const getTodayStore = defineSingleton(({ services }) => createStore(() => readTodayState(services.clock)));

export function getToday(application: Application): CalendarDate {
  return getTodayStore(application).getState().today;
}

export function useToday(): CalendarDate {
  return useStore(getTodayStore(useApplication()), (state) => state.today);
}

/**
 * Refreshes the store on foreground and at each minute boundary, which covers midnight and time zone changes (React
 * Native has no event for either). Returns a function that stops it.
 */
export function watchToday(application: Application): () => void {
  const { appLifecycle, clock } = application.services;
  const store = getTodayStore(application);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    const state = readTodayState(clock);
    const { today, utcOffsetMs } = store.getState();
    if (state.today !== today || state.utcOffsetMs !== utcOffsetMs) store.setState(state);
    clearTimeout(timer);
    timer = setTimeout(refreshToday, MS_PER_MINUTE - (clock.getTimestamp() % MS_PER_MINUTE));
  }

  refreshToday();
  const unsubscribe = appLifecycle.subscribe((state) => {
    if (state === 'active') refreshToday();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
