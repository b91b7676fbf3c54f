import {
  computeMedianVerdict,
  CUISINE_LABELS,
  DIET_TAG_LABELS,
  formatPrice,
  joinDetails,
  PORTION_LABELS,
  VERDICT_LABELS,
  type Dish,
  type Review,
} from '@platazo/contract';
import type { SharedDish } from '../../services/sharing/content';
import { formatDate, formatPlace } from '../format';
import { html, type Html } from '../html';
import type { PageLocale } from '../locale';
import { VERDICT_COLORS } from '../tokens';
import {
  buildShareLink,
  listVerdictCounts,
  renderEmptyState,
  renderIcon,
  renderMultilineText,
  renderPhoto,
  renderPlace,
  renderSection,
  renderVerdictBadge,
  type SharePageBody,
} from './parts';

function renderIntroduction(dish: Dish, { language, text }: PageLocale): Html {
  const dietBadges = dish.dietTags.map((tag) => {
    const label = joinDetails(
      DIET_TAG_LABELS[tag][language],
      text.formatDinerCount(dish.dietTagCounts[tag] ?? 0),
    );
    return html`<span class="badge diet">${label}</span>`;
  });
  return html`<div class="hero full-width">
      ${renderPhoto(dish.photoUrl, 'large', dish.name)}
      <div class="caption">
        <div class="badges">
          ${dish.cuisine !== 'other' && html`<span class="badge">${CUISINE_LABELS[dish.cuisine][language]}</span>`}
          ${dietBadges}
        </div>
        <h1>${dish.name}</h1>
      </div>
    </div>
    ${renderPlace(dish.place)}`;
}

function renderVerdictBars(dish: Dish, { language }: PageLocale): Html[] {
  return listVerdictCounts(dish).map(
    ({ verdict, count }) =>
      html`<div style="color: ${VERDICT_COLORS[verdict].accent}">
        <span>${renderIcon(verdict)} ${VERDICT_LABELS[verdict][language]}</span>
        <span class="bar"><span style="width: ${Math.round((100 * count) / dish.reviewCount)}%"></span></span>
        <span class="count">${count}</span>
      </div>`,
  );
}

function renderSummary(dish: Dish, medianPrice: string, locale: PageLocale): Html {
  const { language, text } = locale;
  const { priceRange, currency } = dish;
  const range =
    priceRange &&
    priceRange.min < priceRange.max &&
    `${formatPrice(priceRange.min, currency, language)} – ${formatPrice(priceRange.max, currency, language)}`;
  const score = dish.score.toLocaleString(language, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const details = [
    dish.portion !== 'full' && PORTION_LABELS[dish.portion][language],
    range,
    text.formatScore(score),
  ];
  return html`<div class="panel summary">
    <div>
      <p class="figure large">${medianPrice}</p>
      ${details.map((detail) => detail && html`<p class="detail">${detail}</p>`)}
    </div>
    <div class="bars">${renderVerdictBars(dish, locale)}</div>
  </div>`;
}

function renderReviewRow(review: Review, locale: PageLocale): Html {
  const price = formatPrice(review.price, review.currency, locale.language);
  return html`<a class="panel row review-row" href="${buildShareLink('review', review.id, locale)}">
    ${renderPhoto(review.photoUrl, 'small')}
    <div class="row-text">
      <div class="spread">
        <p class="name">${review.author.displayName}</p>
        ${renderVerdictBadge(review.verdict, locale)}
      </div>
      ${review.note && html`<p class="excerpt" lang="${review.lang}">${renderMultilineText(review.note)}</p>`}
      <p class="detail">${joinDetails(price, formatDate(review.createdAt, locale.language))}</p>
    </div>
  </a>`;
}

export function buildDishBody({ dish, reviews }: SharedDish, locale: PageLocale): SharePageBody {
  const { language, text } = locale;
  if (dish.medianPrice === null) {
    return {
      title: dish.name,
      description: joinDetails(formatPlace(dish.place), text.noReviews),
      content: html`${renderIntroduction(dish, locale)} ${renderEmptyState(text.noReviews)}`,
    };
  }

  const price = formatPrice(dish.medianPrice, dish.currency, language);
  const verdictLabel = VERDICT_LABELS[computeMedianVerdict(dish.verdictCounts)][language];
  const reviewCount = text.formatReviewCount(dish.reviewCount);
  const reviewRows = reviews.map((review) => renderReviewRow(review, locale));
  return {
    title: dish.name,
    description: joinDetails(verdictLabel, price, formatPlace(dish.place), reviewCount),
    content: html`${renderIntroduction(dish, locale)} ${renderSummary(dish, price, locale)}
    ${dish.dietTags.length > 0 && html`<p class="detail">${text.allergyAdvice}</p>`}
    ${renderSection(reviews.length < dish.reviewCount ? text.latestReviews : reviewCount, reviewRows)}`,
  };
}
