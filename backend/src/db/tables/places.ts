import type { Generated } from 'kysely';

export interface PlaceTables {
  places: {
    id: Generated<string>;
    name: string;
    lat: number;
    lng: number;
    cell: number;
    address: Generated<string>;
    postal_code: Generated<string>;
    city: Generated<string>;
    country: string | null;
    external_ref: string | null;
    created_by: string | null;
    is_hidden: Generated<boolean>;
    dish_count: Generated<number>;
    created_at: Generated<Date>;
  };
  towns: {
    id: number;
    name: string;
    name_es: string | null;
    name_en: string | null;
    name_keys: string[];
    name_words: string;
    cell: number;
    lat: number;
    lng: number;
    country: string;
    region_code: string;
    municipality_code: string;
    population: number;
    is_district: boolean;
  };
  postal_codes: { country: string; code: string; name: string; lat: number; lng: number };
}
