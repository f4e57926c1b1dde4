import { router, usePathname } from 'expo-router';
import { use, useEffect, useRef, useState } from 'react';

import { useApplication } from '../../application/application';
import { getJournal } from '../../application/journal-store';
import {
  requestNotificationPermission,
  useMissingPermission,
} from '../../application/reminders/notification-permission';
import { watchReminders } from '../../application/reminders/reminder-reconciler';
import { subscribeToReminderTaps } from '../../application/reminders/reminder-taps';
import { useIsAppActive } from '../../application/use-is-app-active';
import type { ReminderKey } from '../../domain/reminders/reminder-id';
import { hasActiveSource } from '../../domain/reminders/reminder-rows';
import { ContentCoveredContext } from '../../shared/overlays/content-covered-context';

/** Keeps reminders scheduled, asks for permission when the first one is set, and opens the record of a tapped one. */
export function ReminderObserver(): null {
  const application = useApplication();
  const isCovered = use(ContentCoveredContext);
  // A tap can arrive before the app is active, which is when the lock decides whether to cover it.
  const isContentVisible = useIsAppActive() && !isCovered;

  useEffect(() => watchReminders(application), [application]);
  usePermissionPrompt(isContentVisible);
  useTapNavigation(isContentVisible);
  return null;
}

function usePermissionPrompt(isContentVisible: boolean): void {
  const application = useApplication();
  const shouldAsk = useMissingPermission() === 'ask';
  // The prompt itself makes the app inactive and active again before its answer is stored.
  const hasAskedRef = useRef(false);

  useEffect(() => {
    if (!shouldAsk || !isContentVisible || hasAskedRef.current) return;
    hasAskedRef.current = true;
    requestNotificationPermission(application).catch(() => undefined);
  }, [application, shouldAsk, isContentVisible]);
}

function useTapNavigation(isContentVisible: boolean): void {
  const application = useApplication();
  const pathname = usePathname();
  const [tap, setTap] = useState<ReminderKey | null>(null);
  const handledTapRef = useRef<ReminderKey | null>(null);

  useEffect(() => subscribeToReminderTaps(application, setTap), [application]);

  useEffect(() => {
    if (!tap || tap === handledTapRef.current || !isContentVisible) return;
    handledTapRef.current = tap;
    const recordPath = `/${tap.sourceType}/${encodeURIComponent(tap.sourceId)}`;
    if (recordPath !== pathname && hasActiveSource(getJournal(application), tap)) router.push(recordPath);
  }, [application, tap, isContentVisible, pathname]);
}
