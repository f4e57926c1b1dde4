import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useApplication } from '../../application/application';
import { launchApplication, useLaunchStatus } from '../../application/launch';
import { watchToday } from '../../application/today-store';
import { Button } from '../../shared/components/button';
import { MessageScreen } from '../../shared/layout/message-screen';
import { FONT_ASSETS } from '../../shared/theme/typography';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the journal have loaded, and explains a failure to open it. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const application = useApplication();
  const status = useLaunchStatus();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    void launchApplication(application);
    return watchToday(application);
  }, [application]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'newer-database') {
    return (
      <MessageScreen
        icon="download"
        title="Update Daymark"
        message="Your journal was saved by a newer version. It’s untouched, and will open once you update the app."
      />
    );
  }
  if (status === 'failed') {
    return (
      <MessageScreen
        icon="error"
        title="Couldn’t open your journal"
        message="Nothing was deleted. Free some storage or restart your phone, then try again."
      >
        <Button label="Try again" onPress={() => launchApplication(application)} />
      </MessageScreen>
    );
  }
  return children;
}
