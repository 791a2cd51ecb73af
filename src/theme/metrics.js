export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { control: 12, card: 16, sheet: 24, full: 999 };

export const sizes = { touchTarget: 44, control: 52 };

export const opacity = { pressed: 0.7, disabled: 0.5 };
