import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a form with `schema`, keeping the first issue of each field. `@hookform/resolvers` is
 * not used because Metro would bundle second, CommonJS copies of valibot and react-hook-form.
 */
export function createFormResolver<Values extends FieldValues>(
  schema: v.GenericSchema<Values>,
): Resolver<Values> {
  return (values) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };

    const errors: FieldErrors<Values> = {};
    for (const issue of result.issues) {
      const path = v.getDotPath(issue) ?? 'root';
      if (!get(errors, path)) set(errors, path, { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
