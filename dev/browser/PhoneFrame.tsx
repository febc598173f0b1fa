import { type CSSProperties, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Controls } from '../control-panel/control.types';
import { ControlPanel } from '../control-panel/ControlPanel';

/** Runs the app in an iframe, so that its window size and its modals are a phone's. */
export function PhoneFrame() {
  const [controls, setControls] = useState<Controls>();

  return (
    <View style={styles.page}>
      <View style={styles.bezel}>
        <iframe
          title="Faldone"
          src="/"
          style={frameStyle}
          onLoad={(event) =>
            setControls(event.currentTarget.contentWindow?.faldonePreview?.controls)
          }
        />
      </View>
      <View style={styles.panel}>{controls && <ControlPanel controls={controls} />}</View>
    </View>
  );
}

const frameStyle: CSSProperties = {
  width: 390,
  height: 844,
  maxHeight: 'calc(100vh - 48px)',
  border: 0,
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#D9DAD5',
  },
  bezel: { padding: 8, borderRadius: 16, backgroundColor: '#1C2024' },
  panel: { width: 400, maxHeight: '100%' },
});
