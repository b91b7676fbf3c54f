import type { Random } from '../random';
import * as asian from './dishes/asian';
import * as breakfast from './dishes/breakfast';
import * as burgers from './dishes/burgers';
import * as desserts from './dishes/desserts';
import * as drinks from './dishes/drinks';
import * as mains from './dishes/mains';
import * as seafood from './dishes/seafood';
import * as tapas from './dishes/tapas';
import { drawCounterScene, drawOverheadScene, type TableSetting } from './scenes';
import type { Drawing } from './shapes';

const TAPAS_BAR: TableSetting = { utensil: 'fork', props: ['bread', 'beer', 'wine', 'garlic'] };
const SEAFOOD_BAR: TableSetting = { utensil: 'fork', props: ['lemon', 'bread', 'wine', 'garlic'] };
const NOODLE_BAR: TableSetting = { utensil: 'chopsticks', props: ['tea', 'hot-pepper'] };
const CURRY_HOUSE: TableSetting = { utensil: 'spoon', props: ['hot-pepper', 'lime', 'garlic', 'tea'] };
const TAQUERIA: TableSetting = { props: ['avocado', 'hot-pepper', 'lime', 'beer'] };
const TRATTORIA: TableSetting = { utensil: 'fork', props: ['tomato', 'wine', 'garlic', 'herb'] };
const GARDEN_TABLE: TableSetting = { utensil: 'spoon', props: ['tomato', 'lemon', 'herb', 'bread'] };
const BREAKFAST_TABLE: TableSetting = { utensil: 'fork', props: ['coffee', 'tangerine'] };
const CAFE: TableSetting = { utensil: 'spoon', props: ['cookie', 'tangerine'] };

/** By recipe key. A dish with a `table` is drawn from above, and one without from the side. */
const ILLUSTRATIONS: Record<string, { drawDish: (random: Random) => Drawing; table?: TableSetting }> = {
  tortilla: { drawDish: tapas.drawTortilla, table: TAPAS_BAR },
  croquettes: { drawDish: tapas.drawCroquettes, table: TAPAS_BAR },
  bravas: { drawDish: tapas.drawBravas, table: TAPAS_BAR },
  padron_peppers: { drawDish: tapas.drawPadronPeppers, table: TAPAS_BAR },
  olives: { drawDish: tapas.drawOlives, table: TAPAS_BAR },
  calamari: { drawDish: tapas.drawCalamari, table: TAPAS_BAR },
  broken_eggs: { drawDish: tapas.drawBrokenEggs, table: TAPAS_BAR },
  gazpacho: { drawDish: tapas.drawGazpacho, table: GARDEN_TABLE },
  paella: { drawDish: seafood.drawPaella, table: SEAFOOD_BAR },
  prawns: { drawDish: seafood.drawGarlicPrawns, table: SEAFOOD_BAR },
  octopus: { drawDish: seafood.drawOctopus, table: SEAFOOD_BAR },
  mussels: { drawDish: seafood.drawMussels, table: SEAFOOD_BAR },
  sardines: { drawDish: seafood.drawSardines, table: SEAFOOD_BAR },
  salmon: { drawDish: seafood.drawSalmon, table: SEAFOOD_BAR },
  ceviche: { drawDish: seafood.drawCeviche, table: TAQUERIA },
  tasting_menu: { drawDish: seafood.drawTastingCourse, table: { utensil: 'fork', props: ['wine'] } },
  tonkotsu_ramen: {
    drawDish: (random) => asian.drawRamen(random, '#e9c88f', '#d9962c99'),
    table: NOODLE_BAR,
  },
  shoyu_ramen: { drawDish: (random) => asian.drawRamen(random, '#8f4a14', '#e3a33c99'), table: NOODLE_BAR },
  spicy_ramen: { drawDish: (random) => asian.drawRamen(random, '#d9480f', '#a3160acc'), table: NOODLE_BAR },
  sushi: { drawDish: asian.drawSushi, table: { utensil: 'chopsticks', props: [] } },
  gyozas: { drawDish: asian.drawGyozas, table: NOODLE_BAR },
  pho: { drawDish: asian.drawPho, table: NOODLE_BAR },
  pad_thai: { drawDish: asian.drawPadThai, table: NOODLE_BAR },
  mapo_tofu: { drawDish: asian.drawMapoTofu, table: NOODLE_BAR },
  green_curry: { drawDish: asian.drawGreenCurry, table: CURRY_HOUSE },
  chickpea_curry: { drawDish: asian.drawChickpeaCurry, table: CURRY_HOUSE },
  tacos: { drawDish: mains.drawTacos, table: TAQUERIA },
  guacamole: { drawDish: mains.drawGuacamole, table: TAQUERIA },
  falafel: { drawDish: mains.drawFalafel, table: GARDEN_TABLE },
  hummus: { drawDish: mains.drawHummus, table: GARDEN_TABLE },
  shakshuka: { drawDish: mains.drawShakshuka, table: GARDEN_TABLE },
  margherita_pizza: { drawDish: mains.drawMargheritaPizza, table: TRATTORIA },
  pepperoni_pizza: { drawDish: mains.drawPepperoniPizza, table: TRATTORIA },
  spaghetti: { drawDish: mains.drawSpaghetti, table: TRATTORIA },
  caesar_salad: { drawDish: mains.drawCaesarSalad, table: TRATTORIA },
  avocado_toast: { drawDish: breakfast.drawAvocadoToast, table: BREAKFAST_TABLE },
  waffles: { drawDish: breakfast.drawWaffles, table: BREAKFAST_TABLE },
  croissant: { drawDish: breakfast.drawCroissant, table: BREAKFAST_TABLE },
  torrija: { drawDish: breakfast.drawTorrija, table: BREAKFAST_TABLE },
  fruit_bowl: { drawDish: breakfast.drawFruitBowl, table: CAFE },
  churros: { drawDish: breakfast.drawChurros, table: CAFE },
  latte: { drawDish: breakfast.drawLatte, table: { utensil: 'spoon', props: ['croissant', 'cookie'] } },
  burger: { drawDish: burgers.drawBeefBurger },
  halloumi_burger: { drawDish: burgers.drawHalloumiBurger },
  vegan_burger: { drawDish: burgers.drawVeganBurger },
  cheesecake: { drawDish: desserts.drawCheesecake },
  lava_cake: { drawDish: desserts.drawLavaCake },
  tiramisu: { drawDish: desserts.drawTiramisu },
  gin_tonic: { drawDish: drinks.drawGinTonic },
  sunset_cocktail: { drawDish: drinks.drawSunsetCocktail },
  vermouth: { drawDish: drinks.drawVermouth },
};

export function drawIllustration(random: Random, recipeKey: string): Drawing {
  const illustration = ILLUSTRATIONS[recipeKey];
  if (!illustration) throw new Error(`ILLUSTRATIONS has no entry for the recipe "${recipeKey}".`);
  const dish = illustration.drawDish(random);
  return illustration.table
    ? drawOverheadScene(random, dish, illustration.table)
    : drawCounterScene(random, dish);
}
