export async function openOutside(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function shareLink(title: string, url: string): Promise<boolean> {
  if (!('share' in navigator)) return false;
  const wasClosedByUser = (error: Error) => error.name === 'AbortError';
  return navigator.share({ title, url }).then(() => true, wasClosedByUser);
}

/** In a tab of its own, a picture has the browser's Save and Share. */
export const sharePicture = openOutside;
