import {
  getSharePath,
  getSizedPhotoUrl,
  joinDetails,
  VERDICT_LABELS,
  type Dish,
  type PhotoSize,
  type Place,
  type ShareTarget,
  type UserSummary,
  type Verdict,
} from '@platazo/contract';
import { MARK_URL } from '../assets';
import { html, type Html } from '../html';
import type { PageLocale } from '../locale';
import { ICON_PATHS, VERDICT_COLORS, type IconName } from '../tokens';

/** What differs between the share pages. `title` and `description` also fill the link preview. */
export interface SharePageBody {
  title: string;
  description: string;
  content: Html;
}

export function buildShareLink(target: ShareTarget, id: string, { linkQuery }: PageLocale): string {
  return getSharePath(target, id) + linkQuery;
}

/** Best verdict first. */
export function listVerdictCounts({ verdictCounts }: Dish): { verdict: Verdict; count: number }[] {
  return [
    { verdict: 'perfect', count: verdictCounts.perfect },
    { verdict: 'very_good', count: verdictCounts.veryGood },
    { verdict: 'good', count: verdictCounts.good },
  ];
}

export function renderIcon(name: IconName): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

/** Shows the mark when there is no photo. Leave `description` empty when the dish is named beside the photo. */
export function renderPhoto(photoUrl: string | null, size: PhotoSize, description = ''): Html {
  if (!photoUrl) return html`<span class="photo missing"><img src="${MARK_URL}" alt="" /></span>`;
  const loading = size === 'large' ? 'eager' : 'lazy';
  return html`<img
    class="photo"
    src="${getSizedPhotoUrl(photoUrl, size)}"
    alt="${description}"
    loading="${loading}"
  />`;
}

export function renderAvatar({ avatarUrl, displayName, handle }: UserSummary): Html {
  if (avatarUrl) return html`<img class="avatar" src="${getSizedPhotoUrl(avatarUrl, 'small')}" alt="" />`;
  const initials = displayName.match(/(?<=^|\s)\p{L}/gu) ?? [handle.charAt(0)];
  return html`<span class="avatar" aria-hidden="true">${initials.slice(0, 2)}</span>`;
}

export function renderVerdictBadge(verdict: Verdict, { language }: PageLocale): Html {
  const { fill, text } = VERDICT_COLORS[verdict];
  return html`<span class="badge" style="background: ${fill}; color: ${text}">
    ${renderIcon(verdict)} ${VERDICT_LABELS[verdict][language]}
  </span>`;
}

export function renderMultilineText(text: string): Html[] {
  return text.split('\n').map((line) => html`${line}<br />`);
}

export function renderPlace(place: Place): Html {
  return html`<div class="place">
    ${renderIcon('pin')}
    <div>
      <p class="name">${place.name}</p>
      <p class="detail">${joinDetails(place.address, place.city)}</p>
    </div>
  </div>`;
}

export function renderSection(heading: string, content: Html | Html[]): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

export function renderEmptyState(message: string): Html {
  return html`<p class="panel empty">${message}</p>`;
}
