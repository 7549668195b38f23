import type { LicenceEntry } from './licenceEntry';

function createEntry(name: string, licence: string, address: string): LicenceEntry {
  return { name, licence, text: `The full terms are published at ${address}` };
}

/** The main libraries that CocoaPods and Gradle add, which npm's manifests do not list. */
export const NATIVE_LICENCES: LicenceEntry[] = [
  createEntry('AndroidX and Media3', 'Apache-2.0', 'github.com/androidx/media'),
  createEntry('Glide', 'BSD, MIT and Apache-2.0', 'github.com/bumptech/glide'),
  createEntry('Google Play Billing', 'Android SDK License', 'developer.android.com/studio/terms'),
  createEntry('Hermes', 'MIT', 'github.com/facebook/hermes'),
  createEntry('OkHttp', 'Apache-2.0', 'github.com/square/okhttp'),
  createEntry('SDWebImage', 'MIT', 'github.com/SDWebImage/SDWebImage'),
  createEntry('SQLite', 'Public domain', 'sqlite.org/copyright.html'),
];
