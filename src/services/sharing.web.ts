// Hands a file to the browser's share sheet where it has one, and otherwise downloads it.
import type { SharedFile } from './sharing';

const DOWNLOAD_GRACE_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

/** A browser keeps no copy of its own. */
export function forgetSharedFiles(): void {}

export async function shareFile({ name, mime, bytes }: SharedFile): Promise<void> {
  const file = new File([new Uint8Array(bytes)], name, { type: mime });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // A browser refuses its sheet when the tap was too long ago; only a cancel means "no".
    if (!(error instanceof DOMException && error.name === 'AbortError')) download(file);
  }
}
