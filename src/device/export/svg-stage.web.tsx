/** A browser draws SVG without a view. */
export function SvgStage(): null {
  return null;
}
