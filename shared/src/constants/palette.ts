const light = {
  page: '#FFFFFF',
  card: '#F5F6F7',
  text: '#1A1A1A',
  muted: '#636366',
  hairline: '#E5E5EA',
  brand: '#023320',
  /** Text and icons on `brand`, `text`, `positive`, `caution` or `negative`. */
  onSolid: '#FFFFFF',
  positive: '#097A43',
  positiveTint: '#DDF3E9',
  caution: '#A06000',
  cautionTint: '#FFF4E5',
  negative: '#C62828',
  negativeTint: '#FFEBEB',
};

export type Palette = Record<keyof typeof light, string>;

const dark: Palette = {
  page: '#0A0A0A',
  card: '#1C1C1E',
  text: '#F5F5F7',
  muted: '#98989D',
  hairline: '#38383A',
  brand: '#0EA65A',
  onSolid: '#0A0A0A',
  positive: '#34D058',
  positiveTint: '#0A2E1A',
  caution: '#FFD60A',
  cautionTint: '#3A2E0A',
  negative: '#FF6961',
  negativeTint: '#3A1A1A',
};

/** The colours of the app, the emails and the reply page. */
export const palette: { light: Palette; dark: Palette } = { light, dark };
