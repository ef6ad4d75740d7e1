export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};
