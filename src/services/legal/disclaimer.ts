import type { Preferences } from '../preferences/preference.service';

/** Raise it whenever the disclaimer's text changes in meaning; every user is then asked again. */
export const DISCLAIMER_VERSION = 1;

export function hasAcceptedDisclaimer({ acceptedDisclaimer }: Preferences): boolean {
  return acceptedDisclaimer?.version === DISCLAIMER_VERSION;
}
