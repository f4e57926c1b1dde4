import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, createStore, useStore } from 'zustand';

type PortalStore = StoreApi<Record<string, ReactNode>>;

const PortalContext = createContext<PortalStore | null>(null);

/**
 * Draws the content of every `Portal` above `children`, and hides whatever lies beneath the topmost one from screen
 * readers. A native `Modal` is not used, because it would be drawn above the lock screen.
 */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const [store] = useState<PortalStore>(() => createStore(() => ({})));
  const hasPortal = useStore(store, (portals) => Object.keys(portals).length > 0);
  return (
    <PortalContext value={store}>
      <View aria-hidden={hasPortal} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalLayers store={store} />
    </PortalContext>
  );
}

function PortalLayers({ store }: { store: PortalStore }): ReactElement {
  const portals = Object.entries(useStore(store));
  return (
    <Fragment>
      {portals.map(([id, content], index) => (
        <View key={id} aria-hidden={index < portals.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </Fragment>
  );
}

/** Renders `children` in the nearest `PortalHost`. They receive that host's contexts, not the screen's. */
export function Portal({ children }: PropsWithChildren): null {
  const store = use(PortalContext);
  if (!store) throw new Error('Portal requires a PortalHost');
  const id = useId();

  useLayoutEffect(() => {
    store.setState({ [id]: children });
  }, [store, id, children]);

  useLayoutEffect(() => () => store.setState(({ [id]: _removed, ...remaining }) => remaining, true), [store, id]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
