import type { onboardingText as english } from '../en/onboarding';

export const onboardingText: typeof english = {};
