/* Parts of several share pages */

.icon {
  flex: none;
  width: 1.1em;
  height: 1.1em;
  fill: currentColor;
  fill-rule: evenodd;
  vertical-align: -0.18em;
}
.figure {
  color: var(--figure);
  font: 1.75rem/1 var(--displayFont);
  white-space: nowrap;
}
.figure.large {
  font-size: 2.5rem;
}
.photo {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 5;
  background: var(--tile);
  object-fit: cover;
}
.photo.missing {
  display: grid;
  place-items: center;
}
.photo.missing img {
  width: min(50%, 112px);
  opacity: 0.4;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.2em;
  height: 2.2em;
  border: 1px solid var(--secondaryEdge);
  border-radius: 50%;
  background: var(--avatarFill);
  color: var(--title);
  font: 1.25rem/1 var(--displayFont);
  object-fit: cover;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 16px;
  background: var(--neutralFill);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.badge.diet {
  background: var(--dietFill);
  color: var(--dietText);
  letter-spacing: 0;
  text-transform: none;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.owner,
.place {
  display: flex;
  align-items: center;
  gap: 12px;
}
.place .icon {
  color: var(--heading);
  font-size: 1.25rem;
}
.empty {
  padding: 24px 16px;
  color: var(--secondary);
  text-align: center;
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  overflow: hidden;
}
.hero > * {
  grid-area: 1 / 1;
}
.hero > .badge {
  place-self: start;
  margin: 12px;
}
.hero > .photo {
  max-height: 62svh;
}
.hero > .missing {
  aspect-ratio: 5 / 4;
}
.caption {
  align-self: end;
  align-items: end;
  padding: 64px var(--gutter) 12px;
  background: linear-gradient(
    transparent,
    color-mix(in srgb, var(--page) 72%, transparent) 68px,
    var(--page)
  );
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 12px 8px 8px;
}
.row > .photo {
  flex: none;
  width: clamp(52px, 16vw, 68px);
  border-radius: 12px;
}
.row > .icon {
  color: var(--secondaryEdge);
}
.row-text {
  display: grid;
  flex: 1;
  gap: 2px;
}
.totals {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.totals .figure {
  margin-left: auto;
}

.excerpt,
.row .name,
.row .detail,
.podium .name,
.review-grid .name {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.app-link {
  position: sticky;
  bottom: 0;
  margin: auto calc(-1 * var(--gutter)) -12px;
  padding: 16px var(--gutter) 12px;
  background: linear-gradient(transparent, var(--page) 24px);
}

/* Dish */

.full-width {
  margin: 0 calc(-1 * var(--gutter)) -8px;
  border-radius: 18px 18px 0 0;
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  margin-bottom: 8px;
}
.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding: 12px 16px;
}
.bars {
  display: grid;
  flex: 1 1 180px;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 4px 8px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.bars > div {
  display: contents;
}
.bars .count {
  color: var(--title);
  text-align: right;
}
.bar {
  border-radius: 4px;
  background: var(--secondaryFill);
}
.bar span {
  display: block;
  height: 8px;
  border-radius: inherit;
  background: currentColor;
}
.review-row {
  align-items: start;
}
.excerpt {
  font-size: 0.875rem;
  -webkit-line-clamp: 3;
}

/* Review */

.review {
  overflow: hidden;
}
.review > .row {
  padding-left: 12px;
  outline-offset: -4px;
}
.review h1 {
  flex: 1 1 55%;
  font-size: 2.125rem;
}
.review-text {
  display: grid;
  gap: 12px;
  padding: 12px var(--gutter);
}

/* List */

.ranking {
  display: grid;
  gap: 8px;
  list-style: none;
}
.rank {
  flex: none;
  min-width: 22px;
  margin-right: -4px;
  color: var(--muted);
  font: 1.625rem/1 var(--displayFont);
  text-align: center;
}
.ranking li:first-child .panel {
  border-color: var(--featuredEdge);
}
.ranking li:first-child .rank {
  color: var(--figure);
}

/* Profile */

.identity {
  display: grid;
  gap: 12px;
  padding: var(--gutter);
}
.identity .avatar {
  font-size: 2rem;
}
.identity h1 {
  font: 700 1.375rem/1.2 var(--bodyFont);
}
.handle {
  color: var(--heading);
  font-size: 0.875rem;
}
.counts,
.podium {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
  text-align: center;
}
.counts > div {
  padding: 8px 0;
  border-radius: 12px;
  background: var(--tile);
}

.podium {
  grid-template-columns: minmax(0, 1fr) minmax(0, 1.2fr) minmax(0, 1fr);
  grid-template-areas: 'second first third';
  align-items: end;
  padding: var(--gutter) var(--gutter) 0;
  border-color: var(--featuredEdge);
}
.podium .photo {
  border: 2px solid var(--medalColor);
  border-radius: 15px;
}
.podium .name {
  margin: 6px 0;
  font-size: 0.8125rem;
}
.step {
  display: grid;
  place-items: center;
  height: var(--stepHeight);
  border-radius: 12px 12px 0 0;
  background: linear-gradient(var(--stepColor, var(--neutralFill)), var(--panelTop));
  color: var(--title);
  font: 1.75rem/1 var(--displayFont);
}
.position-1 {
  grid-area: first;
  --medalColor: var(--figure);
  --stepColor: var(--winnerStep);
  --stepHeight: 68px;
}
.position-2 {
  grid-area: second;
  --medalColor: var(--secondary);
  --stepHeight: 50px;
}
.position-3 {
  grid-area: third;
  --medalColor: var(--secondaryEdge);
  --stepHeight: 36px;
}

.covers {
  display: flex;
  flex: none;
  gap: 2px;
}
.covers .photo {
  width: clamp(28px, 10vw, 44px);
  border-radius: 8px;
}
.review-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.review-grid .hero {
  border-radius: 15px;
}
.review-grid .badge {
  margin: 8px;
}
