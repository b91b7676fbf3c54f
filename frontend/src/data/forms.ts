import { describeIssue } from '@platazo/contract';
import { useFormik, type FormikErrors } from 'formik';
import type { z } from 'zod';
import { useLanguage } from '../i18n/useLanguage';
import { describeError } from './request-error';

interface SchemaFormOptions<Values, Output> {
  /** A contract schema, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** A rejection is shown as `submitError`, and the values are kept. */
  onSubmit(output: Output): Promise<unknown>;
}

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

/** A Formik form validated by Zod. Errors show from the first submit on. */
export function useSchemaForm<Values extends object, Output>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>) {
  const language = useLanguage();
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      return Object.fromEntries(
        issues.map((issue) => [issue.path[0], describeIssue(issue, language)]),
      ) as FormikErrors<Values>;
    },
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      await onSubmit(schema.parse(values)).catch((error: unknown) => setStatus(describeError(error)));
    },
  });

  function setValues(changes: Partial<Values>): void {
    formik.setStatus(undefined);
    void formik.setValues((values) => ({ ...values, ...changes }));
  }

  const getError = (name: keyof Values) =>
    formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined;

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitError: formik.status as string | undefined,
    submitForm() {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    setValues,
    getError,
    getTextProps: (name: TextFieldName<Values>) => ({
      value: formik.values[name] as string,
      error: getError(name),
      onChangeText: (text: string) => setValues({ [name]: text } as Partial<Values>),
    }),
  };
}
