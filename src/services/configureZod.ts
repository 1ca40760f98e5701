// Imported before any schema. Left alone, zod probes for `new Function`, which the page's content
// security policy refuses with an error in the console.
import { z } from 'zod';

z.config({ jitless: true });
