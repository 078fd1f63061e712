import type { LocalFile } from './appendFile';

/** A browser's pickers give `blob:` or `data:` addresses. */
export async function appendFile(form: FormData, { uri, name }: LocalFile): Promise<void> {
  const response = await fetch(uri);
  form.append('file', await response.blob(), name);
}
