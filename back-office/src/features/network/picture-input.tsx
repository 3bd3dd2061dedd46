import { RefusalError } from '@fuel-card/domain/refusal';
import { Avatar, Box, Button, FormHelperText } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Image, Upload } from 'lucide-react';
import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { useInput } from 'react-admin';
import { api } from '../../platform/api.ts';
import { useDescribeError } from '../../platform/errors.ts';
import { readFileAsBase64 } from '../../platform/read-file.ts';
import { defineStrings, useStrings } from '../../platform/strings.ts';

const MAX_SIDE_PIXELS = 600;
const WEBP_QUALITY = 0.85;

const pictureStrings = defineStrings({
  fr: {
    choose: 'Choisir une image',
    remove: 'Retirer',
    hint: 'PNG, JPEG ou WebP. L’image est allégée pour les téléphones.',
    uploading: 'Attendez la fin de l’envoi, puis enregistrez.',
  },
  en: {
    choose: 'Choose a picture',
    remove: 'Remove',
    hint: 'PNG, JPEG or WebP. The picture is made smaller for phones.',
    uploading: 'Wait for the upload to finish, then save.',
  },
});

/** Holders pay for their data, so a camera's photograph is scaled down before it is stored. */
async function resizePicture(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new RefusalError({ code: 'invalid_request', reason: 'not_a_picture' });
  });
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/webp', quality: WEBP_QUALITY });
}

async function uploadPicture(file: File): Promise<string> {
  const body = { base64: await readFileAsBase64(await resizePicture(file)) };
  return (await api.request('POST /staff/pictures', { body })).url;
}

export function Picture({ url, size = 40 }: { url: string | null; size?: number }): ReactElement {
  return (
    <Avatar
      variant="rounded"
      src={url || undefined}
      alt=""
      sx={{
        width: size,
        height: size,
        bgcolor: 'background.default',
        color: 'text.secondary',
        '& img': { objectFit: 'contain' },
      }}
    >
      <Image size={size / 2} />
    </Avatar>
  );
}

/** Uploads the chosen file at once. The form holds its URL, or null. */
export function PictureInput({ source }: { source: string }): ReactElement {
  const strings = useStrings(pictureStrings);
  const describeError = useDescribeError();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const upload = useMutation({ mutationFn: uploadPicture });
  const { field, fieldState } = useInput({
    source,
    validate: () => (upload.isPending ? strings.uploading : undefined),
  });
  const url = field.value as string;
  const hint = fieldState.invalid ? strings.uploading : strings.hint;

  function chooseFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) upload.mutate(file, { onSuccess: (newUrl) => field.onChange(newUrl) });
    target.value = '';
  }

  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 2 }}>
      <Picture url={url} size={96} />
      <div>
        <input
          ref={fileInputRef}
          type="file"
          accept="image/png,image/jpeg,image/webp"
          hidden
          onChange={chooseFile}
        />
        <Button
          variant="outlined"
          startIcon={<Upload size={18} />}
          loading={upload.isPending}
          onClick={() => fileInputRef.current?.click()}
        >
          {strings.choose}
        </Button>
        {url && (
          <Button color="inherit" onClick={() => field.onChange(null)} sx={{ ml: 1 }}>
            {strings.remove}
          </Button>
        )}
        <FormHelperText role="status" error={upload.isError || fieldState.invalid}>
          {upload.isError ? describeError(upload.error) : hint}
        </FormHelperText>
      </div>
    </Box>
  );
}
