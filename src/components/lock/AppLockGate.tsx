import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '@/hooks/lock/useAppLock';

import { LockCover } from './LockCover';
import { WindowOverlay } from './WindowOverlay';

/** The content stays mounted while it is hidden, so a form or an import outlasts the lock. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { isLocked, isContentHidden, unlock } = useAppLock();

  return (
    <>
      <View
        // Fabric would otherwise create this view on hiding, and move every screen into it.
        collapsable={false}
        aria-hidden={isContentHidden}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <WindowOverlay>
          <LockCover onUnlock={unlock} />
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
