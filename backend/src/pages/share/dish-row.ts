import { formatPrice, VERDICT_LABELS, type Dish } from '@platazo/contract';
import { formatPlace } from '../format';
import { html, type Html } from '../html';
import type { PageLocale } from '../locale';
import { VERDICT_COLORS } from '../tokens';
import { buildShareLink, listVerdictCounts, renderIcon, renderPhoto } from './parts';

function renderTotals(dish: Dish, { language, text }: PageLocale): Html {
  if (dish.medianPrice === null) return html`<p class="detail">${text.noReviews}</p>`;
  const counts = listVerdictCounts(dish).map(
    ({ verdict, count }) =>
      html`<span
        role="img"
        aria-label="${VERDICT_LABELS[verdict][language]}: ${count}"
        style="color: ${VERDICT_COLORS[verdict].accent}"
      >
        ${renderIcon(verdict)} ${count}
      </span>`,
  );
  return html`<div class="totals">
    ${counts}
    <p class="figure">${formatPrice(dish.medianPrice, dish.currency, language)}</p>
  </div>`;
}

export function renderDishRow(dish: Dish, locale: PageLocale, rank?: number): Html {
  return html`<a class="panel row" href="${buildShareLink('dish', dish.id, locale)}">
    ${rank !== undefined && html`<span class="rank">${rank}</span>`} ${renderPhoto(dish.photoUrl, 'small')}
    <div class="row-text">
      <p class="name">${dish.name}</p>
      <p class="detail">${formatPlace(dish.place)}</p>
      ${renderTotals(dish, locale)}
    </div>
  </a>`;
}
