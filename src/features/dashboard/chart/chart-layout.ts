// The dashboard reserves `CHART_HEIGHT` before the chart's code has loaded, so the heights are fixed.
export const PLOT_HEIGHT = 184;
export const AXIS_HEIGHT = 26;
export const LEGEND_HEIGHT = 20;
export const CHART_HEIGHT = PLOT_HEIGHT + AXIS_HEIGHT + LEGEND_HEIGHT;

export const MAX_CHART_FONT_SCALE = 1.3;

export const CHART_TEXT_PROPS = {
  variant: 'micro',
  tone: 'quiet',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CHART_FONT_SCALE,
} as const;
