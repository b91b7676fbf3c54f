import type { Cuisine, DietTag, Dish, Language, Portion, Verdict } from '@platazo/contract';
import type { Generated } from 'kysely';

export interface ReviewTables {
  dishes: {
    id: Generated<string>;
    place_id: string;
    name_norm: string;
    is_hidden: Generated<boolean>;
    merged_into_id: string | null;
    created_by: string | null;
    created_at: Generated<Date>;
    name: string;
    cuisine: Generated<Cuisine>;
    diet_tags: Generated<DietTag[]>;
    diet_tag_counts: Generated<Dish['dietTagCounts']>;
    review_count: Generated<number>;
    good_count: Generated<number>;
    very_good_count: Generated<number>;
    perfect_count: Generated<number>;
    score: Generated<number>;
    median_verdict: Generated<Verdict>;
    currency: string;
    portion: Generated<Portion>;
    median_price_cents: number | null;
    min_price_cents: number | null;
    max_price_cents: number | null;
    latest_price_at: Date | null;
  };
  reviews: {
    id: string;
    dish_id: string;
    author_id: string;
    media_id: string;
    dish_name: string;
    price_cents: number;
    currency: string;
    portion: Generated<Portion>;
    verdict: Verdict;
    note: string | null;
    lang: Language;
    cuisine: Cuisine | null;
    diet_tags: Generated<DietTag[]>;
    denied_diet_tags: Generated<DietTag[]>;
    like_count: Generated<number>;
    is_hidden: Generated<boolean>;
    is_superseded: Generated<boolean>;
    created_at: Generated<Date>;
    edited_at: Date | null;
    is_visible: Generated<boolean>;
    lat: number | null;
    lng: number | null;
    cell: number | null;
  };
  deleted_reviews: { id: string; author_id: string };
  translations: { review_id: string; target_lang: Language; text: string; created_at: Generated<Date> };
}
