import { joinDetails, type ListSummary, type Podium, type Profile, type Review } from '@platazo/contract';
import type { SharedProfile } from '../../services/sharing/content';
import { html, type Html } from '../html';
import type { PageLocale } from '../locale';
import {
  buildShareLink,
  renderAvatar,
  renderEmptyState,
  renderIcon,
  renderMultilineText,
  renderPhoto,
  renderSection,
  renderVerdictBadge,
  type SharePageBody,
} from './parts';

const PODIUM_POSITIONS = [1, 2, 3];
const LIST_ROW_COVER_COUNT = 3;

function renderIdentity(profile: Profile, { language, text }: PageLocale): Html {
  const renderCount = (count: number, label: string) =>
    html`<div>
      <p class="figure">${count.toLocaleString(language)}</p>
      <p class="detail">${label}</p>
    </div>`;
  return html`<div class="panel identity">
    <div class="owner">
      ${renderAvatar(profile)}
      <div>
        <h1>${profile.displayName}</h1>
        <p class="handle">@${profile.handle}</p>
      </div>
    </div>
    ${profile.bio && html`<p>${renderMultilineText(profile.bio)}</p>`}
    <div class="counts">
      ${renderCount(profile.reviewCount, text.reviews)} ${renderCount(profile.followerCount, text.followers)}
      ${renderCount(profile.followingCount, text.following)}
    </div>
  </div>`;
}

function renderPodium(podium: Podium, locale: PageLocale): Html {
  const entries = PODIUM_POSITIONS.map((position) => {
    const dish = podium[position - 1]?.dish;
    if (!dish) return html`<p class="step position-${position}">${position}</p>`;
    return html`<a class="position-${position}" href="${buildShareLink('dish', dish.id, locale)}">
      ${renderPhoto(dish.photoUrl, 'small')}
      <p class="name">${dish.name}</p>
      <p class="step">${position}</p>
    </a>`;
  });
  return html`<div class="panel podium">${entries}</div>`;
}

function renderListRow(list: ListSummary, locale: PageLocale): Html {
  const { text } = locale;
  const covers = list.coverPhotos
    .slice(0, LIST_ROW_COVER_COUNT)
    .map((cover) => renderPhoto(cover.photoUrl, 'small'));
  return html`<a class="panel row" href="${buildShareLink('list', list.id, locale)}">
    <div class="covers">${covers.length > 0 ? covers : renderPhoto(null, 'small')}</div>
    <div class="row-text">
      <p class="name">${list.title}</p>
      <p class="detail">
        ${joinDetails(text.formatDishCount(list.itemCount), list.saveCount > 0 && text.formatSaveCount(list.saveCount))}
      </p>
    </div>
    ${renderIcon('chevron')}
  </a>`;
}

function renderReviewGrid(reviews: Review[], locale: PageLocale): Html {
  if (reviews.length === 0) return renderEmptyState(locale.text.noReviews);
  const tiles = reviews.map(
    (review) =>
      html`<a class="hero" href="${buildShareLink('review', review.id, locale)}">
        ${renderPhoto(review.photoUrl, 'medium')} ${renderVerdictBadge(review.verdict, locale)}
        <div class="caption"><p class="name">${review.dish.name}</p></div>
      </a>`,
  );
  return html`<div class="review-grid">${tiles}</div>`;
}

export function buildProfileBody(
  { profile, lists, reviews }: SharedProfile,
  locale: PageLocale,
): SharePageBody {
  const { text } = locale;
  const listRows = lists.map((list) => renderListRow(list, locale));
  return {
    title: `${profile.displayName} (@${profile.handle})`,
    description: joinDetails(text.formatReviewCount(profile.reviewCount), profile.bio || text.tagline),
    content: html`${renderIdentity(profile, locale)}
    ${profile.podium.length > 0 && renderSection(text.podium, renderPodium(profile.podium, locale))}
    ${lists.length > 0 && renderSection(text.lists, listRows)}
    ${renderSection(text.latestReviews, renderReviewGrid(reviews, locale))}`,
  };
}
