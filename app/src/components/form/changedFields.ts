/** What an edit should send. Others may have changed the rest since the form opened. */
export const changedFields = <Values extends object>(
  before: Record<string, unknown>,
  values: Values,
) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  ) as Partial<Values>;
