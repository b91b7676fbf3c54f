import type { Cuisine, DietTag, LocalizedText, Portion, Verdict } from './enums';

export const VERDICT_LABELS: Record<Verdict, LocalizedText> = {
  good: { en: 'Good', es: 'Bueno' },
  very_good: { en: 'Very Good', es: 'Muy bueno' },
  perfect: { en: 'Perfect', es: 'Perfecto' },
};

export const DIET_TAG_LABELS: Record<DietTag, LocalizedText> = {
  gluten_free: { en: 'Gluten-free', es: 'Sin gluten' },
  vegetarian: { en: 'Vegetarian', es: 'Vegetariano' },
  vegan: { en: 'Vegan', es: 'Vegano' },
  halal: { en: 'Halal', es: 'Halal' },
};

export const PORTION_LABELS: Record<Portion, LocalizedText> = {
  tapa: { en: 'Tapa', es: 'Tapa' },
  half: { en: 'Half portion', es: 'Media ración' },
  full: { en: 'Full portion', es: 'Ración entera' },
  per_person: { en: 'Per person', es: 'Por persona' },
};

export const CUISINE_LABELS: Record<Cuisine, LocalizedText> = {
  tapas: { en: 'Tapas', es: 'Tapas' },
  spanish: { en: 'Spanish', es: 'Española' },
  italian: { en: 'Italian', es: 'Italiana' },
  japanese: { en: 'Japanese', es: 'Japonesa' },
  mexican: { en: 'Mexican', es: 'Mexicana' },
  chinese: { en: 'Chinese', es: 'China' },
  american: { en: 'American', es: 'Americana' },
  indian: { en: 'Indian', es: 'India' },
  thai: { en: 'Thai', es: 'Tailandesa' },
  vietnamese: { en: 'Vietnamese', es: 'Vietnamita' },
  korean: { en: 'Korean', es: 'Coreana' },
  middle_eastern: { en: 'Middle Eastern', es: 'Oriente Medio' },
  mediterranean: { en: 'Mediterranean', es: 'Mediterránea' },
  french: { en: 'French', es: 'Francesa' },
  peruvian: { en: 'Peruvian', es: 'Peruana' },
  argentinian: { en: 'Argentinian', es: 'Argentina' },
  latin_american: { en: 'Latin American', es: 'Latina' },
  african: { en: 'African', es: 'Africana' },
  seafood: { en: 'Seafood', es: 'Marisco' },
  breakfast: { en: 'Breakfast', es: 'Desayunos' },
  bakery: { en: 'Bakery', es: 'Panadería' },
  desserts: { en: 'Desserts', es: 'Postres' },
  coffee: { en: 'Coffee', es: 'Café' },
  drinks: { en: 'Drinks', es: 'Bebidas' },
  tasting_menu: { en: 'Tasting menu', es: 'Menú degustación' },
  other: { en: 'Other', es: 'Otra' },
};
