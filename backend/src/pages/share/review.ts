import { formatPrice, joinDetails, PORTION_LABELS, VERDICT_LABELS } from '@platazo/contract';
import type { SharedReview } from '../../services/sharing/content';
import { formatDate, formatPlace } from '../format';
import { html } from '../html';
import type { PageLocale } from '../locale';
import { renderDishRow } from './dish-row';
import {
  buildShareLink,
  renderAvatar,
  renderIcon,
  renderMultilineText,
  renderPhoto,
  renderPlace,
  renderSection,
  renderVerdictBadge,
  type SharePageBody,
} from './parts';

export function buildReviewBody({ review, dish }: SharedReview, locale: PageLocale): SharePageBody {
  const { language, text } = locale;
  const { author } = review;
  const price = formatPrice(review.price, review.currency, language);
  const content = html`<article class="panel review">
      <a class="row" href="${buildShareLink('profile', author.id, locale)}">
        ${renderAvatar(author)}
        <div class="row-text">
          <p class="name">${author.displayName}</p>
          <p class="detail">${joinDetails(`@${author.handle}`, formatDate(review.createdAt, language))}</p>
        </div>
        ${renderIcon('chevron')}
      </a>
      <div class="hero">
        ${renderPhoto(review.photoUrl, 'large', dish.name)} ${renderVerdictBadge(review.verdict, locale)}
        <div class="caption spread">
          <h1>${dish.name}</h1>
          <p class="figure large">${price}</p>
        </div>
      </div>
      <div class="review-text">
        ${review.note && html`<p lang="${review.lang}">${renderMultilineText(review.note)}</p>`}
        <div class="spread">
          ${renderPlace(review.place)}
          ${review.portion !== 'full' && html`<span class="badge">${PORTION_LABELS[review.portion][language]}</span>`}
        </div>
      </div>
    </article>
    ${renderSection(text.aboutDish, renderDishRow(dish, locale))}`;
  const verdict = `${author.displayName}: ${VERDICT_LABELS[review.verdict][language]}`;
  return {
    title: dish.name,
    description: joinDetails(verdict, price, formatPlace(review.place), review.note),
    content,
  };
}
