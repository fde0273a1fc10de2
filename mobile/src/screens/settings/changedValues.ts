/** Saving only these keeps what another device changed while the form was open. */
export function changedValues<Values extends object>(opened: Values, saved: Values): Partial<Values> {
  const changed = Object.entries(saved).filter(([name, value]) => opened[name as keyof Values] !== value);
  return Object.fromEntries(changed) as Partial<Values>;
}
