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
}
