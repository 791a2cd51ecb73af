export const roundToTenth = (value) => Math.round(value * 10) / 10;
