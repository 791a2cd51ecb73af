export const brandColors = {
  gradient: ['#1769AA', '#0E3F6B'],
  gold: '#F9B233',
  onGradient: '#FFFFFF',
};

const baseColors = {
  light: {
    background: '#F4F6F9',
    surface: '#FFFFFF',
    text: '#1B2B3A',
    textMuted: '#566575',
    divider: '#E3E8EE',
    outline: '#7D8B99',
    onAccent: '#FFFFFF',
    success: '#17764A',
    successSoft: '#E2F5EA',
    warning: '#8A5200',
    warningSoft: '#FFF1D6',
    danger: '#B93125',
    dangerSoft: '#FDE9E7',
    neutral: '#566575',
    neutralSoft: '#F4F6F9',
    shadow: '#1B2B3A14',
    backdrop: '#0F161E',
  },
  dark: {
    background: '#0F161E',
    surface: '#1A242F',
    text: '#EEF3F8',
    textMuted: '#A3B1BF',
    divider: '#2A3745',
    outline: '#6B7B8B',
    onAccent: '#0F161E',
    success: '#6FD6A0',
    successSoft: '#15352A',
    warning: '#F5C26B',
    warningSoft: '#3A2D12',
    danger: '#FF9C92',
    dangerSoft: '#42201D',
    neutral: '#A3B1BF',
    neutralSoft: '#0F161E',
    shadow: '#00000033',
    backdrop: '#000000',
  },
};

const accentColors = {
  teacher: {
    light: { accent: '#1769AA', accentSoft: '#E5F1FB' },
    dark: { accent: '#7DBDF2', accentSoft: '#17334B' },
  },
  provider_admin: {
    light: { accent: '#7440A0', accentSoft: '#F2EAF9' },
    dark: { accent: '#C9A4EA', accentSoft: '#33254A' },
  },
  verifier: {
    light: { accent: '#2C3E50', accentSoft: '#E7ECF1' },
    dark: { accent: '#B9C8D7', accentSoft: '#283644' },
  },
};

/** A null `role` gets the brand accent, which is the teacher's. */
export const getColors = (colorScheme, role) => ({
  ...baseColors[colorScheme],
  ...accentColors[role ?? 'teacher'][colorScheme],
});
