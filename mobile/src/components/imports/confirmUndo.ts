import { countWords } from '@contract/showWords';
import { undoImport } from '@/api/importCalls';
import { reloadImports } from '@/api/importQueries';
import { askToConfirm, showFailure, showToast } from '@/design-system';

/** Not a hook, since the toast that offers it outlives the preview's screen. */
export async function confirmUndo(id: string, created: number): Promise<void> {
  const isSure = await askToConfirm({
    title: 'Undo this import?',
    message: `This deletes the ${countWords(created, 'show')} that it made, except any with RSVPs. Its changes and cancellations stay.`,
    confirmLabel: 'Undo import',
    isDestructive: true,
  });
  if (!isSure) return;
  try {
    const { deleted, kept } = await undoImport(id);
    reloadImports();
    showToast(`${countWords(deleted, 'show')} deleted${kept > 0 ? `, ${kept} with RSVPs kept` : ''}`);
  } catch (error) {
    showFailure(error);
  }
}
