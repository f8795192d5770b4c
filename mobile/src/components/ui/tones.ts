/** A tinted fill, with the text color that is legible on it. */
export const TONES = {
  primary: { className: 'bg-primary-tint', color: 'primary' },
  accent: { className: 'bg-accent-tint', color: 'accent-text' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  neutral: { className: 'bg-inset', color: 'muted' },
} as const;

export type Tone = keyof typeof TONES;
