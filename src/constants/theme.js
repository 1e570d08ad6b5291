export const colors = {
  brand: '#DC2626',
  brandDark: '#B91C1C',
  brandDarker: '#991B1B',
  brandTint: '#FEE2E2',
  brandOnDark: '#FCA5A5',

  charcoal: '#1F2937',
  charcoalLight: '#374151',
  black: '#000000',

  background: '#F3F4F6',
  card: '#FFFFFF',
  cardMuted: '#F9FAFB',
  border: '#E5E7EB',
  fieldBorder: '#D1D5DB',

  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#6B7280',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#D1D5DB',

  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  amber: '#F59E0B',
  info: '#1E40AF',
  infoTint: '#DBEAFE',

  backdrop: 'rgba(0, 0, 0, 0.55)',
  pressedOverlay: 'rgba(107, 114, 128, 0.2)',
  trackOnDark: 'rgba(255, 255, 255, 0.35)',
};

/** Pairs of a text colour and the tint that it stands on. */
export const tones = {
  brand: { color: colors.brandDark, backgroundColor: colors.brandTint },
  neutral: { color: colors.charcoalLight, backgroundColor: colors.border },
  dark: { color: colors.textOnDark, backgroundColor: colors.charcoal },
  success: { color: colors.success, backgroundColor: colors.successTint },
  warning: { color: colors.warning, backgroundColor: colors.warningTint },
  info: { color: colors.info, backgroundColor: colors.infoTint },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, pill: 999 };

export const sizes = { touchTarget: 44, control: 52 };

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const fontWeights = { regular: '400', medium: '500', bold: '700' };

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.12)',
  floating: '0 6px 16px rgba(17, 24, 39, 0.28)',
  brand: '0 6px 14px rgba(220, 38, 38, 0.35)',
};
