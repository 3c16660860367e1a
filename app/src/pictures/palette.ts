import { colours } from '../ui/theme';

/** Every colour that a drawing may use. */
export const palette = {
  sea: colours.sea,
  lagoon: colours.lagoon,
  amber: colours.accent,
  white: colours.surface,
  water: '#8ED8D8',
  blue: '#3583C9',
  silver: '#CFDDE2',
  grey: '#8CA1AB',
  green: '#45AE68',
  olive: '#A9AE55',
  yellow: '#FFDC55',
  straw: '#EBCB8F',
  orange: '#F58A3C',
  red: '#E5503C',
  pink: '#F7ABA0',
  purple: '#A574BE',
  brown: '#A96B3E',
} as const;
export type PaletteColour = keyof typeof palette;
