/** Five decimals locate a point within about a metre. Maps expect a decimal point in any locale. */
export function formatCoordinates({ lat, lon }: { lat: number; lon: number }): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
