import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { Control, Controls } from './control.types';

export function ControlPanel({ controls }: { controls: Controls }) {
  const [status, setStatus] = useState({ text: 'Not part of the app.', isBusy: false });
  const allControls = Object.values(controls);
  const sections = [...new Set(allControls.map((control) => control.section))];

  async function runControl({ label, run }: Control) {
    setStatus({ text: `${label}…`, isBusy: true });
    try {
      await run();
      setStatus({ text: `${label}: done`, isBusy: false });
    } catch (error) {
      setStatus({ text: `${label}: ${String(error)}`, isBusy: false });
    }
  }

  function renderControl(control: Control) {
    const isOn = control.isOn?.() ?? false;
    return (
      <Pressable
        key={control.label}
        role="button"
        aria-selected={isOn}
        disabled={status.isBusy}
        onPress={() => void runControl(control)}
        style={[styles.button, isOn && styles.activeButton]}
      >
        <Text style={[styles.label, isOn && styles.activeLabel]}>{control.label}</Text>
      </Pressable>
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text style={styles.title}>Control panel</Text>
      <Text role="status" style={styles.caption}>
        {status.text}
      </Text>
      {sections.map((section) => (
        <View key={section} style={styles.section}>
          <Text style={styles.caption}>{section}</Text>
          <View style={styles.buttons}>
            {allControls.filter((control) => control.section === section).map(renderControl)}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#1C2024', borderRadius: 20 },
  content: { padding: 20, gap: 4 },
  title: { color: '#FFFFFF', fontSize: 18, fontWeight: '700' },
  caption: { color: '#B0B6BE', fontSize: 13 },
  section: { marginTop: 10, gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: '#343A41',
  },
  activeButton: { backgroundColor: '#FFFFFF' },
  label: { color: '#FFFFFF', fontSize: 14 },
  activeLabel: { color: '#1C2024' },
});
