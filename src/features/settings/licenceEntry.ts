export type LicenceEntry = { name: string; licence: string; text: string };
