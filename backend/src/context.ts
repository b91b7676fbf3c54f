import type { Account, Language } from '@platazo/contract';
import type { Connection } from './db/connection';
import type { Realtime } from './realtime';
import type { SearchIndex } from './services/search/search-index';

export interface OutgoingMessage {
  to: string;
  subject: string;
  text: string;
}

/** Delivers mail or SMS. Rejects with an error that holds neither the recipient nor the text. */
export interface MessageSender {
  send(message: OutgoingMessage): Promise<'sent' | 'recipient_rejected'>;
}

export interface PhotoStore {
  write(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  read(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}

export interface TranslationRequest {
  text: string;
  sourceLanguage: Language;
  targetLanguage: Language;
  /** Dish and place names, which must come out unchanged. */
  protectedNames: string[];
}

export interface Translator {
  translate(request: TranslationRequest): Promise<string>;
}

export interface Adapters {
  mailSender: MessageSender;
  smsSender: MessageSender | null;
  photoStore: PhotoStore;
  translator: Translator;
}

interface AppLinkSettings {
  /** `TEAMID.bundle.identifier` */
  appleAppId?: string;
  androidPackage?: string;
  androidCertificateFingerprints: string[];
}

export interface PublicSettings {
  /** The origin of photo addresses and share links, with no trailing slash. */
  publicUrl: string;
  contactEmail: string;
  appLinks: AppLinkSettings;
}

/** What routes and services depend on. */
export interface AppContext extends Connection, Adapters, PublicSettings {
  realtime: Realtime;
  getSearchIndex(): Promise<SearchIndex>;
}

/** The signed-in user of a request. */
export interface Viewer {
  id: string;
  role: Account['role'];
  language: Language;
  isHidden: boolean;
  hasCompletedProfile: boolean;
  tokenHash: string;
}
