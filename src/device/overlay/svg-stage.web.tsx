/** The browser draws no overlay. */
export function SvgStage(): null {
  return null;
}
