import type { TextStyle } from './text';

export const PDF_COLORS = {
  primary: '#1a237e',
  tint: '#eef2ff',
  text: '#111827',
  mutedText: '#5b6472',
  rule: '#cbd5e1',
  shade: '#f8fafc',
  white: '#ffffff',
} as const;

export const TEXT_STYLES = {
  title: { size: 16, color: PDF_COLORS.text, isBold: true },
  heading: { size: 12, color: PDF_COLORS.text, isBold: true },
  sectionTitle: { size: 7.5, color: PDF_COLORS.primary, isBold: true },
  label: { size: 7, color: PDF_COLORS.mutedText },
  columnLabel: { size: 7, color: PDF_COLORS.mutedText, isBold: true },
  value: { size: 9.5, color: PDF_COLORS.text },
  strongValue: { size: 9.5, color: PDF_COLORS.text, isBold: true },
  smallValue: { size: 8, color: PDF_COLORS.text },
  note: { size: 8, color: PDF_COLORS.mutedText },
} as const satisfies Record<string, TextStyle>;

export const RULE_WIDTH = 0.6;
