import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Period } from '../../domain/journey/period';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { Stamp } from '../../shared/components/stamp';
import { WorldMapView } from './world-map-view';

export function NoStaysState(): ReactElement {
  return (
    <EmptyState
      illustration={<WorldMapView countryTotals={[]} />}
      title="Your map starts here"
      message="Each stay you log fills in a country and adds to its days."
    >
      <Button label="Add a stay" icon="add" onPress={() => router.navigate('/stay/new')} />
      <Button label="Import stays" variant="secondary" onPress={() => router.navigate('/import-stays')} />
    </EmptyState>
  );
}

/** Shown when every stay in `period` is planned. */
export function NoElapsedDaysState({ period }: { period: Period }): ReactElement {
  return (
    <EmptyState
      illustration={<Stamp topText="TRIP" centerText={period === null ? 'Soon' : String(period)} bottomText="AHEAD" />}
      title={period === null ? 'No days logged yet' : `No days in ${period} yet`}
      message="Planned stays count once they begin."
    >
      <Button label="See planned stays" variant="secondary" onPress={() => router.navigate('/timeline')} />
    </EmptyState>
  );
}
