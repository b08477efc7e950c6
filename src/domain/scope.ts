/** The owner of a conversation or folder: a site id, or `DEVICE_SCOPE`. */
export type Scope = string;

export const DEVICE_SCOPE: Scope = 'device';
