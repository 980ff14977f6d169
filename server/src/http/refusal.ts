import {
  problem,
  refusals,
  type FieldProblem,
  type RefusalCode,
  type RefusalDetails,
} from '@himma/contract';

/** A request that the API declines on purpose. Throwing one also rolls its transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details?: RefusalDetails,
    readonly fields?: Record<string, string>,
  ) {
    super(
      fields
        ? `Not valid: ${Object.keys(fields).join(', ')}.`
        : refusals[code][1],
    );
  }
}

export const invalid = (name: string, cause: FieldProblem = 'invalid') =>
  new Refusal('invalid_input', undefined, { [name]: problem(cause) });

export function found<T>(thing: T | null | undefined): T {
  if (thing === null || thing === undefined) {
    throw new Refusal('not_found');
  }
  return thing;
}

/** A field that this request needs, though others to the same route do not. */
export function required<T>(name: string, value: T | null | undefined): T {
  if (value === null || value === undefined) {
    throw invalid(name, 'required');
  }
  return value;
}
