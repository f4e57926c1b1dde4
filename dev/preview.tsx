import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { AppDependencies } from '../src/app-providers';
import { AppRoot } from '../src/app-root';
import { createBrowserNativeViews } from './browser/browser-native-views';
import { type PreviewServices, createPreviewServices } from './browser/create-preview-services';
import { PreviewControls } from './preview-controls';
import { consumePreviewOptions } from './preview-options';

const MIN_DESKTOP_WIDTH = 760;

// The browser's stack navigator hides covered screens with display: none. On a phone they keep their layout, and
// FlashList depends on that: it mounts every row when each one measures 0.
const COVERED_SCREEN_CSS =
  '[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }';

const options = consumePreviewOptions();
const servicesPromise = createPreviewServices(options);
const nativeViews: AppDependencies['nativeViews'] = createBrowserNativeViews(options.fontScale ?? 1);

/** Shows the app at phone size beside its controls, or alone in a narrow window. */
export function Preview(): ReactElement | null {
  const [services, setServices] = useState<PreviewServices | null>(null);
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;

  useEffect(() => {
    void servicesPromise.then(setServices);
  }, []);

  if (!services) return null;
  return (
    <View style={[styles.page, isDesktop && styles.desktopPage]}>
      <style>{COVERED_SCREEN_CSS}</style>
      <View style={isDesktop ? styles.phoneFrame : styles.fullWindow}>
        <AppRoot services={services} nativeViews={nativeViews} />
      </View>
      {isDesktop && <PreviewControls services={services} fontScale={options.fontScale ?? 1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  desktopPage: { padding: 16, alignItems: 'center', justifyContent: 'center', gap: 32, backgroundColor: '#D8D8CE' },
  phoneFrame: { width: 390, height: 844, maxHeight: '100%', overflow: 'hidden', borderRadius: 24 },
  fullWindow: { flex: 1, overflow: 'hidden' },
});
