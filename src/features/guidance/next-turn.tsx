export function NextTurn(): null {
  return null;
}
