import { useEffect, useState } from 'react';

import { useApplication } from '../../application/application';
import { checkBiometricEnrollment } from '../../application/lock/biometrics';
import { useIsAppActive } from '../../application/use-is-app-active';

/** Checks again on each return to the app, because enrolment changes in the system settings. */
export function useBiometricEnrollment(): boolean {
  const application = useApplication();
  const isAppActive = useIsAppActive();
  const [isEnrolled, setIsEnrolled] = useState(false);

  useEffect(() => {
    if (isAppActive) void checkBiometricEnrollment(application).then(setIsEnrolled);
  }, [application, isAppActive]);

  return isEnrolled;
}
