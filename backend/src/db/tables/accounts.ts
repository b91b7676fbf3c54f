import type { Account, DietTag, Language } from '@platazo/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    phone: string | null;
    handle: string | null;
    display_name: Generated<string>;
    name_words: Generated<string[]>;
    bio: Generated<string>;
    avatar_media_id: string | null;
    language: Language;
    diet_prefs: Generated<DietTag[]>;
    role: Generated<Account['role']>;
    terms_accepted_at: Date | null;
    is_hidden: Generated<boolean>;
    created_at: Generated<Date>;
  };
  sessions: { token_hash: string; user_id: string; created_at: Generated<Date>; expires_at: Date };
  sign_in_codes: {
    recipient: string;
    code_hash: string | null;
    code_salt: string | null;
    sent_at: Generated<Date>;
    attempt_count: Generated<number>;
    daily_failure_count: Generated<number>;
    failure_window_started_at: Generated<Date>;
  };
  rate_limits: { key: string; points: number; expire: number | null };
  media: {
    id: string;
    owner_id: string;
    storage_key: string;
    thumbhash: string;
    is_attached: Generated<boolean>;
    created_at: Generated<Date>;
  };
}
