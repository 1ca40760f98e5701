// Turns a user's words into a file name that every phone, desktop and mail program accepts.

// Four bytes a character at most, and file systems allow 255.
const MAX_CHARACTERS = 60;

// Controls, the marks that reverse the direction of text, and what paths and URLs reserve.
const UNSAFE = /[\p{Cc}\u200E\u200F\u202A-\u202E\u2066-\u2069/\\:*?"<>|#%]/gu;

const trimmed = (text: string) => text.replace(/^[.\s]+|[.\s]+$/g, '');

export function safeFileName(stem: string, extension: string): string {
  const cleaned = trimmed(stem.normalize().replace(UNSAFE, ' ').replace(/\s+/g, ' '));
  return `${trimmed([...cleaned].slice(0, MAX_CHARACTERS).join('')) || 'Document'}.${extension}`;
}
