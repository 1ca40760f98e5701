// How request bodies are checked and replies are written.
import type { z } from 'zod';
import type { Feature } from '../context';
import { parseOrRefuse } from './errors';

export const handleBodies: Feature = (app) => {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: parseOrRefuse(schema, input),
  }));
  // Reply schemas type the handlers and fill the OpenAPI document. What is stored was checked
  // on its way in, so it is not checked again on its way out.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));

  // Many HTTP clients name a content type even when they send nothing.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const isEmpty = !Number(headers['content-length']) && !headers['transfer-encoding'];
    if (isEmpty) delete headers['content-type'];
    done();
  });
};
