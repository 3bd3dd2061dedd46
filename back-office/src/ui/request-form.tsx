import { Box, Button, type ButtonProps } from '@mui/material';
import { useState, type BaseSyntheticEvent, type ReactElement, type ReactNode } from 'react';
import { Form } from 'react-admin';
import { useFormState, type FieldValues } from 'react-hook-form';
import { getFieldErrors, useDescribeError } from '../platform/errors.ts';
import { Banner } from './banner.tsx';

export interface RequestFormProps<Values> {
  defaultValues?: Partial<Values>;
  /** A rejection is shown beside the field that it names, or else above the form. */
  onSubmit: (values: Values) => Promise<unknown>;
  children?: ReactNode;
}

const EMPTY_RECORD = {};

/** Calls the API itself, where `CreatePage` and `EditPage` go through the data provider. */
export function RequestForm<Values>({
  defaultValues,
  onSubmit,
  children,
}: RequestFormProps<Values>): ReactElement {
  const describeError = useDescribeError();
  const [formError, setFormError] = useState<unknown>();

  async function submitValues(
    values: FieldValues,
    event?: BaseSyntheticEvent,
  ): Promise<object | undefined> {
    setFormError(undefined);
    try {
      await onSubmit(values as Values);
      return undefined;
    } catch (error) {
      const { elements } = event?.target as HTMLFormElement;
      const fieldErrors = getFieldErrors(error) ?? {};
      if (Object.keys(fieldErrors).some((field) => elements.namedItem(field))) return fieldErrors;
      setFormError(error);
      return undefined;
    }
  }

  return (
    // The empty record keeps the fields of a surrounding table row out of the submitted values.
    <Form
      record={EMPTY_RECORD}
      defaultValues={defaultValues}
      onSubmit={submitValues}
      noValidate
      disableInvalidFormNotification
    >
      {formError !== undefined && (
        <Box sx={{ mb: 2 }}>
          <Banner severity="error">{describeError(formError)}</Banner>
        </Box>
      )}
      {children}
    </Form>
  );
}

export function SubmitButton(props: ButtonProps): ReactElement {
  const { isSubmitting } = useFormState();
  return <Button type="submit" variant="contained" loading={isSubmitting} {...props} />;
}
