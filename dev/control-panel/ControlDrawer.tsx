import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { Controls } from './control.types';
import { ControlPanel } from './ControlPanel';

/** A handle on the edge of the screen that opens the control panel over the app. */
export function ControlDrawer({ controls }: { controls: Controls }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the control panel"
        hitSlop={{ left: 24 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>‹</Text>
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={closePanel}>
        <View style={styles.overlay}>
          <Pressable
            role="button"
            aria-label="Close the control panel"
            onPress={closePanel}
            style={StyleSheet.absoluteFill}
          />
          <ControlPanel controls={controls} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 20,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: 'rgba(90, 96, 104, 0.8)',
  },
  handleLabel: { color: '#FFFFFF', fontSize: 18 },
  overlay: {
    flex: 1,
    paddingHorizontal: 16,
    paddingVertical: 96,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
});
