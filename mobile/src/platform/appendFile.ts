export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** React Native's FormData takes a file's address where a browser's takes its bytes. */
export function appendFile(form: FormData, { uri, name, mimeType }: LocalFile): Promise<void> {
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return Promise.resolve();
}
