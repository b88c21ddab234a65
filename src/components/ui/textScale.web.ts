export const textScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
