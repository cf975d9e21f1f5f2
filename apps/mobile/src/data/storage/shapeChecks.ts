// Cheap structural checks for values that the app wrote itself. A schema library makes loading
// several times slower, so it is reserved for files from outside.

export type ShapeCheck = (value: unknown) => boolean;

export const isString: ShapeCheck = value => typeof value === 'string';
export const isNumber: ShapeCheck = value => typeof value === 'number';
export const isBoolean: ShapeCheck = value => typeof value === 'boolean';

export const isLocalDate: ShapeCheck = value =>
  typeof value === 'string' && /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(value);

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function allowNull(check: ShapeCheck): ShapeCheck {
  return value => value === null || check(value);
}

export function allowUndefined(check: ShapeCheck): ShapeCheck {
  return value => value === undefined || check(value);
}

export function createEnumCheck(options: readonly unknown[]): ShapeCheck {
  return value => options.includes(value);
}

export function createArrayCheck(checkItem: ShapeCheck): ShapeCheck {
  return value => Array.isArray(value) && value.every(checkItem);
}

export function createObjectCheck<Shape>(fields: Record<keyof Shape, ShapeCheck>): ShapeCheck {
  const fieldChecks = Object.entries<ShapeCheck>(fields).map(([name, check]) => ({ name, check }));
  return value => isRecord(value) && fieldChecks.every(({ name, check }) => check(value[name]));
}

/** Returns `value` as `Shape`, or throws if it fails `check`. */
export function requireShape<Shape>(value: unknown, check: ShapeCheck): Shape {
  if (!check(value)) throw new TypeError('Stored value does not have the expected shape');
  return value as Shape;
}
