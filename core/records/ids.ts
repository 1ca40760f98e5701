// Ids that every device works out alike.
import { v5 } from 'uuid';

// The parent's id is hashed as text under a fixed namespace, so it can be any UUID.
const NAMESPACE = '6f1c2f0e-8a3b-4c57-9d14-b2a7e5c0d9f3';

export const derivedId = (parentId: string, name: string) => v5(`${parentId}/${name}`, NAMESPACE);
