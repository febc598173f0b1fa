import type { ComponentType } from 'react';

import { createDevSession } from '../dev-session';
import { DevApp } from '../DevApp';
import { createIncomingFile } from '../file-picker.fake';
import { createBrowserControls } from './browser-controls';
import { createBrowserOutput } from './browser-output';
import { type BrowserFakes, createBrowserPlatform } from './create-browser-platform';
import { PhoneFrame } from './PhoneFrame';
import type { AutomationOptions } from './preview.types';
import { simulateTextScale } from './simulate-text-scale';

const MIN_FRAME_WINDOW_WIDTH = 880;

function applyAutomationOptions({ now, textScale, isPro }: AutomationOptions, fakes: BrowserFakes) {
  fakes.clock.setNow(now);
  if (isPro) fakes.billing.activate('annual');
  if (textScale !== 1) simulateTextScale(textScale);
}

export function createBrowserRoot(): ComponentType {
  const isInFrame = window.parent !== window;
  if (!isInFrame && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) return PhoneFrame;

  const { platform, fakes } = createBrowserPlatform();
  const automation = window.faldoneAutomation;

  if (automation) applyAutomationOptions(automation, fakes);

  const session = createDevSession(
    automation ? platform : { ...platform, ...createBrowserOutput(fakes) },
  );
  const controls = createBrowserControls(session, fakes);

  document.body.classList.add('phone');
  window.faldonePreview = {
    get services() {
      return session.getServices();
    },
    session,
    fakes,
    controls,
    createIncomingFile,
  };
  // A script prepares the archive first and then starts the app itself.
  if (!automation) session.startApp();

  const drawerControls = isInFrame || automation ? null : controls;
  return function BrowserRoot() {
    return <DevApp session={session} controls={drawerControls} />;
  };
}
