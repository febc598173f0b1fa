import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';

import type { Controls } from './control-panel/control.types';
import { ControlDrawer } from './control-panel/ControlDrawer';
import type { DevSession } from './dev-session';

interface DevAppProps {
  session: DevSession;
  /** Null when the control panel is elsewhere or hidden. */
  controls: Controls | null;
}

export function DevApp({ session, controls }: DevAppProps) {
  const { isRunning, launchCount } = useStore(session.store);

  return (
    <View style={styles.root}>
      {isRunning && (
        <App key={launchCount} platform={session.platform} navigationRef={session.navigationRef} />
      )}
      {controls && <ControlDrawer controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
