export const onboardingText = {};
