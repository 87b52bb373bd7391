import { useEffect, useState, type ReactNode } from 'react';
import {
  DevSettings,
  Linking,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { App } from '../src/App';
import type { DevControl } from './devControl';
import { DevPanel } from './DevPanel';
import { createDevServices } from './services';

/** From this window width, the browser preview shows the dev panel beside a phone-sized app. */
const SIDE_BY_SIDE_WIDTH = 1100;
const PHONE_WIDTH = 390;

/** Selects the options named in a query string such as `scenario=returning&network=offline`. */
function applyQuery(controls: readonly DevControl[], query: string): void {
  const parameters = new URLSearchParams(query);
  for (const control of controls) {
    parameters.getAll(control.name).forEach((option) => control.selectOption(option));
  }
}

export function DevApp(): ReactNode {
  const { width } = useWindowDimensions();
  const [ready, setReady] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const [panelOpen, setPanelOpen] = useState(false);
  const [{ services, controls }] = useState(() =>
    createDevServices(() => setLaunchCount((count) => count + 1)),
  );

  useEffect(() => {
    // Browser tests call this to set the fakes while the app runs.
    Object.assign(globalThis, { applyDevQuery: (query: string) => applyQuery(controls, query) });
    if (Platform.OS !== 'web')
      DevSettings.addMenuItem('Toggle Kasane dev panel', () => setPanelOpen((open) => !open));
    void Linking.getInitialURL().then((url) => {
      applyQuery(controls, url?.split('?')[1] ?? '');
      setReady(true);
    });
  }, [controls]);

  const sideBySide = Platform.OS === 'web' && width >= SIDE_BY_SIDE_WIDTH;
  return (
    <View style={[styles.fill, sideBySide && styles.row]}>
      <View style={sideBySide ? styles.phone : styles.fill}>
        {ready && <App key={launchCount} services={services} />}
      </View>
      {(sideBySide || panelOpen) && <DevPanel controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  phone: { width: PHONE_WIDTH },
});
