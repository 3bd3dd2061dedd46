import { Box, Button, Stack } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  useNotify,
  useRedirect,
  useResourceContext,
  type EditControllerResult,
  type RaRecord,
} from 'react-admin';
import { Link } from 'react-router-dom';
import { useStrings } from '../platform/strings.ts';
import { Page } from './page.tsx';
import { ErrorState, LoadingState } from './query-state.tsx';
import { SubmitButton } from './request-form.tsx';
import { uiStrings } from './strings.ts';

export const FORM_MAX_WIDTH = 840;

// A background refresh of the record must not discard what is being typed.
const RESET_OPTIONS = { keepDirtyValues: true };

interface RecordPageProps {
  /** The title of the resource's list, for the link back to it. */
  listTitle: string;
  /** The form's sections. */
  children: ReactNode;
}

function RecordForm({
  defaultValues,
  children,
}: {
  defaultValues?: object;
  children: ReactNode;
}): ReactElement {
  const strings = useStrings(uiStrings);
  return (
    <Form
      defaultValues={defaultValues}
      resetOptions={RESET_OPTIONS}
      warnWhenUnsavedChanges
      noValidate
    >
      <Stack spacing={2} useFlexGap>
        {children}
        <SubmitButton sx={{ alignSelf: 'flex-start' }}>{strings.save}</SubmitButton>
      </Stack>
    </Form>
  );
}

/** Returns a mutation's `onSuccess`, which confirms the save and opens `destination`. */
function useSaveConfirmation(destination: 'list' | 'edit'): (record: RaRecord) => void {
  const strings = useStrings(uiStrings);
  const resource = useResourceContext();
  const notify = useNotify();
  const redirect = useRedirect();
  return (record) => {
    notify(strings.saved, { type: 'success' });
    redirect(destination, resource, record.id);
  };
}

interface CreatePageProps extends RecordPageProps {
  title: string;
  defaultValues?: object;
  redirectTo?: 'list' | 'edit';
}

export function CreatePage({
  title,
  listTitle,
  defaultValues,
  redirectTo = 'list',
  children,
}: CreatePageProps): ReactElement {
  const resource = useResourceContext() ?? '';
  const onSuccess = useSaveConfirmation(redirectTo);
  return (
    <CreateBase mutationOptions={{ onSuccess }}>
      <Box sx={{ maxWidth: FORM_MAX_WIDTH }}>
        <Page title={title} backLink={{ path: `/${resource}`, label: listTitle }}>
          <RecordForm defaultValues={defaultValues}>{children}</RecordForm>
        </Page>
      </Box>
    </CreateBase>
  );
}

interface EditPageProps<Item> extends RecordPageProps {
  getTitle: (record: Item) => string;
  /** Sections below the form, which save on their own. */
  renderRelated?: (record: Item) => ReactNode;
}

export function EditPage<Item extends RaRecord>({
  getTitle,
  listTitle,
  renderRelated,
  children,
}: EditPageProps<Item>): ReactElement {
  const onSuccess = useSaveConfirmation('list');

  function renderPage({
    record,
    error,
    refetch,
    resource,
  }: EditControllerResult<Item>): ReactElement {
    if (!record) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    return (
      <Box sx={{ maxWidth: FORM_MAX_WIDTH }}>
        <Page title={getTitle(record)} backLink={{ path: `/${resource}`, label: listTitle }}>
          <RecordForm>{children}</RecordForm>
          {renderRelated?.(record)}
        </Page>
      </Box>
    );
  }

  return (
    <EditBase<Item>
      mutationMode="pessimistic"
      mutationOptions={{ onSuccess }}
      redirectOnError={false}
      render={renderPage}
    />
  );
}

/** Opens the create page of the surrounding resource. */
export function CreateLink({ label }: { label: string }): ReactElement {
  const resource = useResourceContext() ?? '';
  return (
    <Button
      component={Link}
      to={`/${resource}/create`}
      variant="contained"
      startIcon={<Plus size={18} />}
    >
      {label}
    </Button>
  );
}
