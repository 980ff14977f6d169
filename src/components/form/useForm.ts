import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm as useFields,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../../api/errors';

/** What buttons and frames need of any form. */
export interface FormStatus {
  submit(): Promise<void>;
  dirty: boolean;
  busy: boolean;
  /** Why the last submit failed, unless a field shows it. */
  failure: unknown;
}

interface Form<Typed extends FieldValues> extends FormStatus {
  control: Control<Typed, unknown, unknown>;
}

/** The props that tie a field to its form. */
export interface Bound<Typed extends FieldValues> {
  form: Form<Typed>;
  name: Path<Typed>;
  label: string;
}

/**
 * A form checked by one of the contract's schemas. A refusal from the server shows by
 * its field or above the button, and what was typed stays.
 */
export function useForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  initial: DefaultValues<NoInfer<Typed>>,
  save: (values: Clean) => Promise<unknown>,
) {
  const {
    control,
    handleSubmit,
    setError,
    setValue,
    getValues,
    watch,
    formState,
  } = useFields<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });
  const [failure, setFailure] = useState<unknown>();

  const submit = handleSubmit(
    async values => {
      setFailure(undefined);
      try {
        await save(values);
      } catch (error) {
        const problems = Object.entries(
          error instanceof ApiError ? error.fields : {},
        ).filter(([name]) => name in getValues());
        problems.forEach(([name, message]) =>
          setError(name as Path<Typed>, { message }, { shouldFocus: true }),
        );
        setFailure(problems.length ? undefined : error);
      }
    },
    () => setFailure(undefined),
  );

  return {
    control: control as Form<Typed>['control'],
    setValue,
    watch,
    failure,
    dirty: formState.isDirty,
    busy: formState.isSubmitting,
    hasProblems: Object.keys(formState.errors).length > 0,
    submit: async () => {
      if (!formState.isSubmitting) {
        await submit();
      }
    },
  };
}
