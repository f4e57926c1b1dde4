import { type CSSProperties, type ReactElement, useEffect, useReducer } from 'react';

import { formatDate } from '../src/domain/dates/format-date';
import { BIOMETRIC_OUTCOMES } from '../test/fakes/fake-biometrics';
import { LOCATION_OUTCOMES } from '../test/fakes/fake-location-provider';
import type { PreviewServices } from './browser/create-preview-services';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;
const ACCESS_STATUSES = ['granted', 'denied'] as const;
const REFRESH_INTERVAL_MS = 500;

function restartWith(query: string): void {
  location.assign(`/?${query}`);
}

interface PreviewControlsProps {
  services: PreviewServices;
  fontScale: number;
}

/** Stands in for everything around the app: stored data, the date, permissions and the notification centre. */
export function PreviewControls({ services, fontScale }: PreviewControlsProps): ReactElement {
  const {
    appLifecycle,
    biometrics,
    clock,
    locationProvider,
    pickers,
    reminderScheduler,
    secureStorage,
    systemActions,
  } = services;
  // The fakes are plain mutable objects, so the panel polls them.
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const timeZone = clock.getTimeZone();
  const notifications = [...reminderScheduler.getFired(), ...reminderScheduler.getScheduled()];

  function simulateBackground(durationMs: number): void {
    appLifecycle.setState('background');
    clock.advanceBy(durationMs);
    setTimeout(() => appLifecycle.setState('active'), REFRESH_INTERVAL_MS);
  }

  return (
    <aside style={styles.panel}>
      <strong>Start again with</strong>
      <div style={styles.row}>
        <button onClick={() => restartWith('journal=empty')}>Empty journal</button>
        <button onClick={() => restartWith('journal=sample')}>Sample</button>
        <button onClick={() => restartWith('journal=large')}>2,000 stays</button>
      </div>
      <form action="/" style={styles.row}>
        <input
          aria-label="Today"
          type="date"
          name="today"
          defaultValue={timeZone.toWallClockTime(clock.getTimestamp()).date}
        />
        <button>Set today</button>
      </form>
      <Select
        label="Text scale"
        values={['1', '1.3', '2']}
        value={String(fontScale)}
        onChange={(scale) => restartWith(`fontScale=${scale}`)}
      />

      <strong>Leave the app for</strong>
      <div style={styles.row}>
        <button onClick={() => simulateBackground(1000)}>1 second</button>
        <button onClick={() => simulateBackground(600_000)}>10 minutes</button>
        <button onClick={() => simulateBackground(86_400_000)}>1 day</button>
        <button onClick={() => location.reload()}>Restart</button>
      </div>

      <strong>Device</strong>
      <Select
        label="Location"
        values={LOCATION_OUTCOMES}
        value={locationProvider.outcome}
        onChange={(outcome) => Object.assign(locationProvider, { outcome })}
      />
      <Select
        label="Biometrics"
        values={BIOMETRIC_OUTCOMES}
        value={biometrics.outcome}
        onChange={(outcome) => Object.assign(biometrics, { outcome })}
      />
      <Select
        label="Camera"
        values={ACCESS_STATUSES}
        value="granted"
        onChange={(status) => Object.assign(pickers, { isCameraDenied: status === 'denied' })}
      />
      <Select
        label="Photos"
        values={ACCESS_STATUSES}
        value="granted"
        onChange={(status) => Object.assign(pickers, { isPhotoLibraryDenied: status === 'denied' })}
      />
      <Select
        label="Secure storage"
        values={['working', 'failing']}
        value="working"
        onChange={(status) => Object.assign(secureStorage, { isFailing: status === 'failing' })}
      />
      <Select
        key={reminderScheduler.permissionStatus}
        label="Notifications"
        values={PERMISSION_STATUSES}
        value={reminderScheduler.permissionStatus}
        onChange={(permissionStatus) => {
          Object.assign(reminderScheduler, { permissionStatus });
          simulateBackground(0);
        }}
      />
      <span>Last opened link: {systemActions.openedUrls.at(-1) ?? 'none'}</span>
      <span>Clipboard: {systemActions.clipboardText.slice(0, 120) || 'empty'}</span>

      <strong>Reminders ({notifications.length})</strong>
      {notifications.map(({ id, fireAt, title, body }) => (
        <button
          key={`${id}-${fireAt}`}
          style={styles.notification}
          onClick={() => reminderScheduler.tapNotification(id)}
        >
          {fireAt <= clock.getTimestamp() ? 'Fired' : 'Due'} {formatDate(timeZone.toWallClockTime(fireAt).date)}:{' '}
          <b>{title}</b> {body}
        </button>
      ))}
    </aside>
  );
}

interface SelectProps {
  label: string;
  values: readonly string[];
  value: string;
  onChange: (value: string) => void;
}

function Select({ label, values, value, onChange }: SelectProps): ReactElement {
  return (
    <label style={{ ...styles.row, justifyContent: 'space-between' }}>
      {label}
      <select defaultValue={value} onChange={(event) => onChange(event.target.value)}>
        {values.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

const styles = {
  panel: {
    width: 300,
    maxHeight: '100%',
    overflow: 'auto',
    overflowWrap: 'anywhere',
    display: 'grid',
    gap: 10,
    font: '13px system-ui, sans-serif',
    color: '#1D2420',
  },
  row: { display: 'flex', flexWrap: 'wrap', gap: 6 },
  notification: { textAlign: 'left' },
} satisfies Record<string, CSSProperties>;
