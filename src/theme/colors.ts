// The only place that defines colours. tailwind.config.js turns each into a class, such as `bg-surface`.
// A status has an accent (`danger`), a text colour (`danger-ink`) and a background (`danger-tint`).

const light = {
  brand: '#00A950',
  action: '#007A3D',
  'on-action': '#FFFFFF',
  'action-tint': '#E0F3E9',
  page: '#FFFFFF',
  surface: '#F9FAFB',
  raised: '#F3F4F6',
  line: '#E5E7EB',
  outline: '#D1D5DB',
  ink: '#111827',
  secondary: '#374151',
  muted: '#5F6673',
  neutral: '#9CA3AF',
  'neutral-ink': '#5F6673',
  'neutral-tint': '#EDEEF1',
  success: '#10B981',
  'success-ink': '#047857',
  'success-tint': '#DDF3EC',
  warning: '#F59E0B',
  'warning-ink': '#B45309',
  'warning-tint': '#FEF4E2',
  danger: '#EF4444',
  'danger-ink': '#B91C1C',
  'danger-tint': '#FAE4E5',
  info: '#3B82F6',
  'info-ink': '#1D4ED8',
  'info-tint': '#E1EBFB',
};

const dark: typeof light = {
  brand: '#00C75F',
  action: '#00C75F',
  'on-action': '#111827',
  'action-tint': '#163C37',
  page: '#111827',
  surface: '#1F2937',
  raised: '#374151',
  line: '#374151',
  outline: '#4B5563',
  ink: '#F9FAFB',
  secondary: '#D1D5DB',
  muted: '#B0B7C3',
  neutral: '#9CA3AF',
  'neutral-ink': '#B0B7C3',
  'neutral-tint': '#313B4A',
  success: '#34D399',
  'success-ink': '#34D399',
  'success-tint': '#1C3D40',
  warning: '#FBBF24',
  'warning-ink': '#FBBF24',
  'warning-tint': '#3B3A30',
  danger: '#F87171',
  'danger-ink': '#F87171',
  'danger-tint': '#3A2A36',
  info: '#60A5FA',
  'info-ink': '#60A5FA',
  'info-tint': '#22344E',
};

export const THEME_COLORS = { light, dark };

export type ColorName = keyof typeof light;
export type Status = 'neutral' | 'success' | 'warning' | 'danger' | 'info';
