import { toEmailUrl, toPhoneUrl } from './contact-links';

it('keeps service codes out of a phone URL', () => {
  expect(toPhoneUrl('+39 045/000.0142 *#')).toBe('tel:+390450000142');
});

it('keeps headers out of an email URL', () => {
  expect(toEmailUrl('a@example.com?body=x')).toBe('mailto:a@example.com%3Fbody%3Dx');
});
