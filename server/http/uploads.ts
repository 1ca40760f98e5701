// Reads a multipart request that holds text fields and one file, in any order.
import { LIMITS } from '@core/records';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { invalid, Refusal, tooLarge } from './errors';

export const MULTIPART = ['multipart/form-data'];
export const binarySchema = z.string().meta({ format: 'binary' });

interface Expected {
  fileField: string;
  /** Starts the sentence that names the limit, such as "A photo". */
  what: string;
  mostBytes: number;
}

/** A field sent as application/json arrives parsed; any other is a string. */
export async function readUpload(
  request: FastifyRequest,
  { fileField, what, mostBytes }: Expected,
) {
  if (!request.isMultipart()) {
    throw new Refusal(415, 'unsupported_type', 'Send this as multipart/form-data.');
  }
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    const limits = { files: 1, fields: 4, fileSize: mostBytes, fieldSize: LIMITS.jsonBytes };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') file = await part.toBuffer();
      else if (part.valueTruncated) throw tooLarge('A field', LIMITS.jsonBytes);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { code } = error as { code?: string };
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(what, mostBytes);
    throw invalid('The upload is not a whole multipart form with one file.');
  }
  if (!file) throw invalid('Attach the file.', fileField);
  return { fields, file };
}
