export const Paths = { cache: 'file:///cache' };

export const File = {
  async downloadFileAsync(url, folder) {
    const { ok, status } = await fetch(url);
    if (!ok) throw new Error(`UnableToDownload: ${status}`);
    return { uri: `${folder}/${url.split('/').at(-1)}` };
  },
};
