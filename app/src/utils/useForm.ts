import { useRef, useState } from 'react';
import type { z } from 'zod';
import { ApiError, errorMessage } from './apiError';

type Errors = Record<string, string>;

interface FormOptions<Values, Schema extends z.ZodType> {
  /** The call's own body schema, so that form and server apply the same rules. */
  schema: Schema;
  initial: Values;
  /** Turns what was typed into the schema's input, where the two differ. */
  toInput?: (values: Values) => unknown;
  onSubmit: (data: z.output<Schema>, values: Values) => Promise<unknown>;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormStatus {
  /** What went wrong, when no field can show it. */
  error?: string;
  hasFieldErrors: boolean;
  dirty: boolean;
  submitting: boolean;
  submit: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** By field name. */
  errors: Errors;
  set: (changes: Partial<Values>) => void;
  /** Spread onto a field: `<TextField label="Name" {...form.field('name')} />`. */
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
}

const WHOLE_FORM = '';

/** An error at `season.start` goes to the field of that name, else `start`, else `season`. */
function assignToFields(problems: [path: string, message: string][], values: object): Errors {
  const errors: Errors = {};
  for (const [path, message] of problems) {
    const steps = path.split('.');
    const name = [path, steps.at(-1), steps[0]].find((each) => each && each in values);
    errors[name ?? WHOLE_FORM] ??= message;
  }
  return errors;
}

export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const [values, setValues] = useState(options.initial);
  const [saved, setSaved] = useState(options.initial);
  const [errors, setErrors] = useState<Errors>({});
  const [submitting, setSubmitting] = useState(false);
  // State lags a render behind, and a double tap is faster than that.
  const inFlight = useRef(false);

  function set(changes: Partial<Values>): void {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
  }

  async function submit(): Promise<void> {
    if (inFlight.current) return;
    const parsed = options.schema.safeParse(options.toInput ? options.toInput(values) : values);
    if (!parsed.success) {
      setErrors(
        assignToFields(
          parsed.error.issues.map((issue) => [issue.path.join('.'), issue.message]),
          values,
        ),
      );
      return;
    }
    inFlight.current = true;
    setSubmitting(true);
    setErrors({});
    try {
      await options.onSubmit(parsed.data, values);
      setSaved(values);
    } catch (error) {
      const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
      setErrors(
        fields.length ? assignToFields(fields, values) : { [WHOLE_FORM]: errorMessage(error) },
      );
    } finally {
      inFlight.current = false;
      setSubmitting(false);
    }
  }

  return {
    values,
    errors,
    error: errors[WHOLE_FORM],
    hasFieldErrors: Object.keys(errors).some((name) => name !== WHOLE_FORM),
    dirty: JSON.stringify(values) !== JSON.stringify(saved),
    submitting,
    set,
    submit: () => void submit(),
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => {
        const changes: Partial<Values> = {};
        changes[name] = value;
        set(changes);
      },
    }),
  };
}
