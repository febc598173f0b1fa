import { lightColors as colors } from '@/constants/design-tokens';

import type { Html } from './html';

// The margin equals the one that the phone's printer passes to iOS, which ignores `@page`.
export const PAGE_STYLES: Html = {
  markup: `<style>
@page {
  size: A4;
  margin: 15mm;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 7.5pt Roboto, Arial, sans-serif;
    color: ${colors.textSecondary};
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9.5pt/1.4 Inter, -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header {
  display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt;
  padding-bottom: 12pt; border-bottom: 1.5pt solid ${colors.text};
}
h1, .figure { font-size: 20pt; line-height: 1.2; font-weight: 800; letter-spacing: -0.4pt; }
h1 { margin: 3pt 0 2pt; }
h2, th, .overline {
  font-size: 7.5pt; font-weight: 700; letter-spacing: 0.5pt; text-transform: uppercase;
  color: ${colors.textSecondary};
}
h2 { margin-bottom: 4pt; break-after: avoid; }
h3 { font-size: 11.5pt; line-height: 1.3; margin-bottom: 2pt; break-after: avoid; }
section, footer, .columns { margin-top: 18pt; }
footer { padding-top: 8pt; border-top: 0.5pt solid ${colors.border}; font-size: 7.5pt; }
footer, .secondary { color: ${colors.textSecondary}; }
tr, footer, .columns, .notice, .unbroken { break-inside: avoid; }
.columns { display: flex; gap: 24pt; align-items: flex-start; }
.columns > * { flex: 1; margin-top: 0; }
table { width: 100%; border-collapse: collapse; }
p + table { margin-top: 4pt; }
thead { display: table-header-group; }
th, td { padding: 5pt 0 5pt 12pt; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: 0.75pt solid ${colors.text}; white-space: nowrap; }
td { border-bottom: 0.5pt solid ${colors.border}; }
.figures tr > :first-child { width: 100%; min-width: 70pt; white-space: normal; }
.figures tr > * + *, .numeric { text-align: right; white-space: nowrap; }
.emphasized td { font-weight: 800; font-size: 11pt; }
.fields td:first-child { width: 28%; color: ${colors.textSecondary}; }
.note { font-size: 8pt; font-weight: 400; color: ${colors.textSecondary}; }
.text { white-space: pre-wrap; }
.panel { padding: 6pt 12pt; border-radius: 8pt; background: ${colors.background}; }
.panel tr:last-child td { border-bottom: 0; }
.notice { margin-top: 10pt; padding: 8pt 12pt; border-radius: 8pt; }
.subtitle { font-size: 11.5pt; }
.account { margin-top: 8pt; }
.status { font-weight: 700; white-space: nowrap; }
.valid { color: ${colors.success}; }
.invalid { color: ${colors.danger}; }
.indeterminate, .warning { color: ${colors.warning}; }
.not-checked { color: ${colors.info}; }
.notice.valid { background: ${colors.successContainer}; }
.notice.invalid { background: ${colors.dangerContainer}; }
.notice.indeterminate, .notice.warning { background: ${colors.warningContainer}; }
.notice.not-checked { background: ${colors.infoContainer}; }
</style>`,
};
