import * as v from 'valibot';

type Plain =
  | v.StringSchema<undefined>
  | v.BooleanSchema<undefined>
  | v.CustomSchema<unknown, undefined>
  | v.PicklistSchema<v.PicklistOptions, undefined>
  | v.NullableSchema<v.GenericSchema, undefined>
  | v.ArraySchema<v.GenericSchema, undefined>
  | v.ObjectSchema<v.ObjectEntries, undefined>;

function checkFor(anySchema: v.GenericSchema): (value: unknown) => boolean {
  const schema = 'pipe' in anySchema ? undefined : (anySchema as Plain);
  switch (schema?.type) {
    case 'string':
      return (value) => typeof value === 'string';
    case 'boolean':
      return (value) => typeof value === 'boolean';
    case 'custom':
      return schema.check;
    case 'picklist':
      return (value) => schema.options.includes(value as string);
    case 'nullable': {
      const fits = checkFor(schema.wrapped);
      return (value) => value === null || fits(value);
    }
    case 'array': {
      const fits = checkFor(schema.item);
      return (value) => Array.isArray(value) && value.every(fits);
    }
    case 'object': {
      const fields = Object.entries(schema.entries).map(([key, field]) => ({ key, fits: checkFor(field) }));
      return (value) =>
        typeof value === 'object' &&
        value !== null &&
        fields.every(({ key, fits }) => fits((value as Record<string, unknown>)[key]));
    }
    default:
      return (value) => v.is(anySchema, value);
  }
}

/** `v.is` without the copy that valibot makes of every record, which slows a launch with years of games. */
export const quickCheck = <Schema extends v.GenericSchema>(schema: Schema) =>
  checkFor(schema) as (value: unknown) => value is v.InferInput<Schema>;
