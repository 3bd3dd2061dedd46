import { formatUv } from '@fuel-card/domain/format';
import { IconButton, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { FieldTitle, required, useInput } from 'react-admin';
import { api } from '../../platform/api.ts';
import { useDescribeError } from '../../platform/errors.ts';
import { useLanguage, useStrings } from '../../platform/strings.ts';
import { booksStrings } from './strings.ts';

/** Takes a phone number, shows whose card it is, and puts `cardId` in the form. */
export function CardInput(): ReactElement {
  const strings = useStrings(booksStrings);
  const language = useLanguage();
  const describeError = useDescribeError();
  const [phone, setPhone] = useState('');
  const { id, field, fieldState } = useInput({
    source: 'cardId',
    validate: required(),
    shouldUnregister: true,
  });
  const lookup = useMutation({
    mutationFn: () => api.request('POST /staff/card-lookups', { body: { phone } }),
  });

  function changePhone(text: string): void {
    setPhone(text);
    field.onChange('');
    // This also drops the answer to a look-up of the previous number.
    lookup.reset();
  }

  function findCard(): void {
    if (phone.trim() === '' || lookup.isPending || lookup.isSuccess) return;
    lookup.mutate(undefined, { onSuccess: ({ cardId }) => field.onChange(cardId) });
  }

  function getHelperText(): string {
    if (lookup.error) return describeError(lookup.error);
    if (lookup.data)
      return strings.describeCard(
        lookup.data.fullName,
        formatUv(lookup.data.availableUv, language),
      );
    return fieldState.invalid ? strings.cardRequired : ' ';
  }

  const findButton = (
    <IconButton aria-label={strings.findCard} edge="end" onClick={findCard}>
      <Search size={20} />
    </IconButton>
  );
  return (
    <TextField
      id={id}
      type="tel"
      label={<FieldTitle label={strings.holderPhone} isRequired />}
      value={phone}
      inputRef={field.ref}
      onChange={({ target }) => changePhone(target.value)}
      onBlur={findCard}
      error={lookup.isError || fieldState.invalid}
      helperText={getHelperText()}
      autoComplete="off"
      slotProps={{ input: { endAdornment: findButton }, formHelperText: { role: 'status' } }}
    />
  );
}
