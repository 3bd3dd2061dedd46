import { toast } from 'burnt';

export function showToast(text: string, kind: 'done' | 'error' = 'done'): void {
  // Android drops `message`, so all the text goes in `title`.
  toast({ title: text, preset: kind });
}
