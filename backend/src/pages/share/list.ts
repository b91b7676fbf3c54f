import { joinDetails, type ListDetail } from '@platazo/contract';
import { html } from '../html';
import type { PageLocale } from '../locale';
import { renderDishRow } from './dish-row';
import {
  buildShareLink,
  renderAvatar,
  renderEmptyState,
  renderMultilineText,
  renderSection,
  type SharePageBody,
} from './parts';

export function buildListBody(list: ListDetail, locale: PageLocale): SharePageBody {
  const { text } = locale;
  const { owner } = list;
  const dishCount = text.formatDishCount(list.itemCount);
  const rows = list.items.map(({ dish, rank }) => html`<li>${renderDishRow(dish, locale, rank)}</li>`);
  const ranking = renderSection(
    dishCount,
    html`<ol class="ranking">
      ${rows}
    </ol>`,
  );
  const content = html`<h1>${list.title}</h1>
    ${list.description && html`<p>${renderMultilineText(list.description)}</p>`}
    <a class="owner" href="${buildShareLink('profile', owner.id, locale)}">
      ${renderAvatar(owner)}
      <div>
        <p class="name">${owner.displayName}</p>
        <p class="detail">
          ${joinDetails(`@${owner.handle}`, list.saveCount > 0 && text.formatSaveCount(list.saveCount))}
        </p>
      </div>
    </a>
    ${rows.length > 0 ? ranking : renderEmptyState(text.emptyList)}`;
  return {
    title: list.title,
    description: joinDetails(text.formatListOwner(owner.handle), dishCount, list.description),
    content,
  };
}
