import { Box, Button, Stack } from '@mui/material';
import { Plus } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  useNotify,
  useResourceContext,
  type EditControllerResult,
  type RaRecord,
} from 'react-admin';
import { Link, Navigate } from 'react-router-dom';
import { useStrings } from '../platform/strings.ts';
import { Page } from './page.tsx';
import { ErrorState, INLINE_ERROR_OPTIONS, LoadingState } from './query-state.tsx';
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

interface RecordFormProps {
  isSaved: boolean;
  defaultValues?: object;
  children: ReactNode;
}

/** Navigates once saved. The mutation's own redirect would trigger the unsaved-changes warning. */
function RecordForm({ isSaved, defaultValues, children }: RecordFormProps): ReactElement {
  const strings = useStrings(uiStrings);
  const listPath = useListPath();
  return (
    <Form
      defaultValues={defaultValues}
      resetOptions={RESET_OPTIONS}
      warnWhenUnsavedChanges={!isSaved}
      noValidate
    >
      <Stack spacing={2} useFlexGap>
        {children}
        <SubmitButton sx={{ alignSelf: 'flex-start' }}>{strings.save}</SubmitButton>
      </Stack>
      {isSaved && <Navigate to={listPath} />}
    </Form>
  );
}

function useListPath(): string {
  return `/${useResourceContext() ?? ''}`;
}

function useSaveConfirmation(): { isSaved: boolean; onSuccess: () => void } {
  const strings = useStrings(uiStrings);
  const notify = useNotify();
  const [isSaved, setIsSaved] = useState(false);
  return {
    isSaved,
    onSuccess() {
      notify(strings.saved, { type: 'success' });
      setIsSaved(true);
    },
  };
}

interface CreatePageProps extends RecordPageProps {
  title: string;
  defaultValues?: object;
}

export function CreatePage({ title, listTitle, ...form }: CreatePageProps): ReactElement {
  const backLink = { path: useListPath(), label: listTitle };
  const { isSaved, onSuccess } = useSaveConfirmation();
  // Saving again after a lost reply sends the same id, so the server creates one record.
  const [id] = useState(() => crypto.randomUUID());
  return (
    <CreateBase mutationOptions={{ onSuccess }} transform={(fields: object) => ({ ...fields, id })}>
      <Box sx={{ maxWidth: FORM_MAX_WIDTH }}>
        <Page title={title} backLink={backLink}>
          <RecordForm {...form} isSaved={isSaved} />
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
  const backLink = { path: useListPath(), label: listTitle };
  const { isSaved, onSuccess } = useSaveConfirmation();

  function renderPage({ record, error, refetch }: EditControllerResult<Item>): ReactElement {
    if (!record) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    return (
      <Box sx={{ maxWidth: FORM_MAX_WIDTH }}>
        <Page title={getTitle(record)} backLink={backLink}>
          <RecordForm key={record.id} isSaved={isSaved}>
            {children}
          </RecordForm>
          {renderRelated?.(record)}
        </Page>
      </Box>
    );
  }

  return (
    <EditBase<Item>
      mutationMode="pessimistic"
      mutationOptions={{ onSuccess }}
      queryOptions={INLINE_ERROR_OPTIONS}
      render={renderPage}
    />
  );
}

/** Opens the create page of the surrounding resource. */
export function CreateLink({ label }: { label: string }): ReactElement {
  const listPath = useListPath();
  return (
    <Button
      component={Link}
      to={`${listPath}/create`}
      variant="contained"
      startIcon={<Plus size={18} />}
    >
      {label}
    </Button>
  );
}
