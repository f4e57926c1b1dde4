import { type ReactElement, type Ref, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApplication } from '../../application/application';
import { locateCountry } from '../../application/location/locate-country';
import type { CountryCode } from '../../domain/countries/countries';
import { Button } from '../../shared/components/button';

export const LOCATION_FAILURE_MESSAGE = "Couldn't get location — pick a country";

export interface CurrentLocationButtonRef {
  /** Discards the pending request, if any. */
  cancel(): void;
}

interface CurrentLocationButtonProps {
  onFound: (countryCode: CountryCode) => void;
  /** Called on denial, timeout, an error or no match. */
  onFailure: () => void;
  ref?: Ref<CurrentLocationButtonRef>;
}

/** A result that arrives after `cancel()` or unmounting calls neither callback. */
export function CurrentLocationButton({ onFound, onFailure, ref }: CurrentLocationButtonProps): ReactElement {
  const application = useApplication();
  const [isLocating, setIsLocating] = useState(false);
  useImperativeHandle(ref, () => ({ cancel: () => setIsLocating(false) }), []);

  // An effect event reads the latest callbacks, which include the edits made while the request was pending.
  const handleResult = useEffectEvent((countryCode: CountryCode | null) => {
    setIsLocating(false);
    if (countryCode === null) onFailure();
    else onFound(countryCode);
  });

  useEffect(() => {
    if (!isLocating) return;
    let isCancelled = false;
    void locateCountry(application).then((countryCode) => {
      if (!isCancelled) handleResult(countryCode);
    });
    return () => {
      isCancelled = true;
    };
  }, [application, isLocating]);

  return (
    <Button
      variant="link"
      icon="location"
      label={isLocating ? 'Finding your country…' : 'Use current location'}
      isBusy={isLocating}
      onPress={() => setIsLocating(true)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
