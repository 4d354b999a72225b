/** Window sizes in dp. */
export const VIEWPORTS = {
  phone: {width: 360, height: 740},
  portraitTablet: {width: 800, height: 1280},
  tablet: {width: 1280, height: 800},
};

export type ViewportName = keyof typeof VIEWPORTS;
