import type { en } from '@platazo/frontend/src/i18n/en';
import type { Phone, PhoneOptions } from '../e2e/support/phone';
import type { Fixtures } from './fixtures';

type Texts = typeof en;

export interface Scene extends Omit<PhoneOptions, 'member' | 'path'> {
  /** Defaults to the sample member Lucía. */
  user?: 'guest' | keyof Fixtures['members'];
  link?: keyof Fixtures['links'];
  /** Makes every read hang or fail. */
  network?: 'loading' | 'error';
  /** Brings the phone to the state to capture. */
  arrange?: (phone: Phone, texts: Texts, fixtures: Fixtures) => Promise<unknown>;
}

type Step = NonNullable<Scene['arrange']>;

const chainSteps =
  (...steps: Step[]): Step =>
  async (...parameters) => {
    for (const step of steps) await step(...parameters);
  };
const tapButton =
  (getName: (texts: Texts) => string | RegExp): Step =>
  (phone, texts) =>
    phone.tapButton(getName(texts));
const tapText =
  (getText: (texts: Texts) => string): Step =>
  (phone, texts) =>
    phone.tapText(getText(texts));
const tapSegment =
  (getName: (texts: Texts) => string): Step =>
  (phone, texts) =>
    phone.tapTab(getName(texts));
const openTab = (name: keyof Texts['tabs']) => tapSegment((texts) => texts.tabs[name]);
const fillField =
  (getLabel: (texts: Texts) => string, text: string): Step =>
  (phone, texts) =>
    phone.fillField(getLabel(texts), text);
const searchFor = (text: string) =>
  chainSteps(
    openTab('Search'),
    fillField((texts) => texts.search.prompt, text),
  );
const openSettings = chainSteps(
  openTab('OwnProfile'),
  tapButton((texts) => texts.settings.title),
);
const openMenu = tapButton((texts) => texts.common.moreOptions);
const openLists = tapButton((texts) => texts.lists.title);
const openReports = chainSteps(
  openTab('OwnProfile'),
  tapText((texts) => texts.moderation.title),
);
const openPlacePicker = chainSteps(
  openTab('Post'),
  tapButton((texts) => texts.post.choosePlace),
);
const tapPublish = tapButton((texts) => texts.post.publish);

const goOffline: Step = async (phone) => {
  await phone.getByRole('progressbar').waitFor({ state: 'detached' });
  await phone.setOffline(true);
};

const scrollDown =
  (distance: number): Step =>
  async ({ page }) => {
    await page.waitForLoadState('networkidle');
    await page.mouse.move(150, 400);
    for (let scrolled = 0; scrolled < distance; scrolled += 100) {
      await page.mouse.wheel(0, 100);
      await page.waitForTimeout(100);
    }
  };

const pickPhoto: Step = async (phone, texts, { photo }) => {
  await phone.tapTab(texts.tabs.Post);
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton(texts.photo.library),
  ]);
  await chooser.setFiles({ name: 'dish.webp', mimeType: 'image/webp', buffer: photo });
  await phone.getByRole('button', texts.photo.use).waitFor();
};

const fillPost = chainSteps(pickPhoto, async (phone, texts, { place }) => {
  await phone.tapButton(texts.photo.use);
  await phone.tapButton(texts.post.choosePlace);
  await phone.fillField(texts.placePicker.search, place.name);
  await phone.tapText(place.name);
  await phone.tapButton('Tarta de queso');
  await phone.getByRole('radio', /Perfect/).click();
  await phone.fillField(texts.post.price, '5.50');
});

const requestCode: Step = async (phone, texts) => {
  await phone.tapButton(texts.signIn.shortTitle);
  await phone.fillField(texts.signIn.email, `cook${Date.now() % 1e6}@example.test`);
  await phone.tapButton(texts.signIn.sendCode);
  await phone.expectText(texts.signIn.codeTitle);
};

const enterCode: Step = async (phone, texts, { getLatestCode }) => {
  await phone.fillField(texts.signIn.code, getLatestCode());
  await phone.tapButton(texts.common.continue);
  await phone.expectText(texts.signIn.handleTitle);
};

export const SCENES: Record<string, Scene> = {
  onboarding: { user: 'guest', isFreshInstall: true },
  'sign-in': { user: 'guest', arrange: tapButton((texts) => texts.signIn.shortTitle) },
  'sign-in-code': { user: 'guest', arrange: requestCode },
  'sign-in-handle': { user: 'guest', arrange: chainSteps(requestCode, enterCode) },

  feed: {},
  'feed-guest': { user: 'guest' },
  'feed-discovery': { user: 'newcomer', arrange: scrollDown(700) },
  'feed-empty': { user: 'newcomer', arrange: tapSegment((texts) => texts.follow.following) },
  'feed-offline': {
    arrange: chainSteps((phone) => phone.getByTestId('review-card').first().waitFor(), goOffline),
  },
  'feed-loading': { network: 'loading' },
  'feed-error': { network: 'error' },
  activity: { arrange: tapButton((texts) => new RegExp(texts.activity.title)) },
  'activity-empty': { user: 'newcomer', arrange: tapButton((texts) => texts.activity.title) },

  search: { arrange: openTab('Search') },
  'search-results': { arrange: searchFor('ramen') },
  'search-translated': { arrange: searchFor('cheesecake') },
  'search-long-text': { arrange: searchFor('carrillera confitada') },
  'search-empty': { arrange: searchFor('zzyzx') },
  'search-places': {
    arrange: chainSteps(
      searchFor('casa'),
      tapSegment((texts) => texts.searchScope.places),
    ),
  },
  'search-people': {
    arrange: chainSteps(
      searchFor('m'),
      tapSegment((texts) => texts.searchScope.people),
    ),
  },
  'search-cuisines': {
    arrange: chainSteps(
      openTab('Search'),
      tapButton((texts) => texts.filters.cuisine),
    ),
  },
  'search-price': {
    arrange: chainSteps(
      openTab('Search'),
      tapButton((texts) => texts.filters.maxPrice),
    ),
  },
  'search-location-denied': {
    location: 'denied',
    arrange: chainSteps(
      openTab('Search'),
      fillField((texts) => texts.area.searchLabel, 'valencia'),
    ),
  },
  'search-offline': { arrange: chainSteps(openTab('Search'), goOffline) },
  'search-loading': { network: 'loading', arrange: searchFor('ramen') },

  dish: { link: 'dish' },
  'dish-reviews': { link: 'dish', arrange: scrollDown(700) },
  'dish-photo': { link: 'dish', arrange: tapButton((texts) => texts.photo.view) },
  'dish-long-text': { link: 'longDish', arrange: scrollDown(200) },
  'dish-add-to-list': { link: 'dish', arrange: tapButton((texts) => texts.lists.addDish) },
  'dish-podium-full': { link: 'longDish', arrange: tapButton((texts) => texts.podium.add) },
  'dish-unavailable': { link: 'unknownDish' },
  place: { link: 'dish', arrange: (phone, _texts, { place }) => phone.tapText(place.name) },
  review: { link: 'review' },
  'review-long-text': { link: 'longReview' },
  'review-report': {
    link: 'longReview',
    arrange: chainSteps(
      openMenu,
      tapButton((texts) => texts.report.action),
    ),
  },

  map: { arrange: openTab('Map') },
  'map-sheet': {
    arrange: chainSteps(searchFor('tortilla'), openTab('Map'), (phone) =>
      phone.getByTestId('map-pin').first().dispatchEvent('click'),
    ),
  },
  'map-list': {
    arrange: chainSteps(
      openTab('Map'),
      tapButton((texts) => texts.map.showList),
    ),
  },

  'post-guest': { user: 'guest', arrange: openTab('Post') },
  'post-blank': { arrange: openTab('Post') },
  'post-errors': { arrange: chainSteps(openTab('Post'), tapPublish) },
  'post-camera': {
    arrange: chainSteps(
      openTab('Post'),
      tapButton((texts) => texts.photo.camera),
    ),
  },
  'post-camera-denied': {
    camera: 'denied',
    arrange: chainSteps(
      openTab('Post'),
      tapButton((texts) => texts.photo.camera),
    ),
  },
  'post-crop': { arrange: pickPhoto },
  'post-places': { arrange: openPlacePicker },
  'post-new-place': {
    arrange: chainSteps(
      openPlacePicker,
      tapButton((texts) => texts.placePicker.add),
    ),
  },
  post: { arrange: fillPost },
  'post-offline': { arrange: chainSteps(fillPost, goOffline, tapPublish) },
  'post-published': {
    user: 'author',
    arrange: chainSteps(fillPost, tapPublish, (phone, texts) => phone.expectText(texts.post.published)),
  },
  drafts: {
    arrange: chainSteps(
      fillPost,
      tapButton((texts) => new RegExp(texts.drafts.title)),
    ),
  },

  profile: { arrange: openTab('OwnProfile') },
  'profile-reviews': { arrange: chainSteps(openTab('OwnProfile'), scrollDown(700)) },
  'profile-empty': { user: 'newcomer', arrange: openTab('OwnProfile') },
  'profile-guest': { user: 'guest', arrange: openTab('OwnProfile') },
  'profile-other': { link: 'profile' },
  'profile-long-text': { link: 'longProfile' },
  'profile-loading': { network: 'loading', arrange: openTab('OwnProfile') },
  'profile-edit': {
    arrange: chainSteps(
      openTab('OwnProfile'),
      tapButton((texts) => texts.profile.edit),
    ),
  },
  'podium-edit': {
    arrange: chainSteps(
      openTab('OwnProfile'),
      tapButton((texts) => texts.podium.edit),
    ),
  },
  followers: {
    arrange: chainSteps(
      openTab('OwnProfile'),
      tapText((texts) => texts.follow.followers),
    ),
  },
  'find-people': {
    arrange: chainSteps(
      openTab('OwnProfile'),
      tapText((texts) => texts.follow.followers),
      tapButton((texts) => texts.people.find),
    ),
  },

  lists: { arrange: openLists },
  'lists-empty': { user: 'newcomer', arrange: openLists },
  'lists-saved': {
    arrange: chainSteps(
      openLists,
      tapSegment((texts) => texts.lists.saved),
    ),
  },
  'list-new': {
    arrange: chainSteps(
      openLists,
      tapButton((texts) => texts.lists.new),
    ),
  },
  list: { link: 'list' },
  'list-long-text': { link: 'longList' },
  'list-map': { link: 'list', arrange: tapButton((texts) => texts.map.show) },

  settings: { arrange: openSettings },
  'settings-delete': {
    arrange: chainSteps(
      openSettings,
      tapButton((texts) => texts.settings.delete),
    ),
  },
  blocked: {
    arrange: chainSteps(
      openSettings,
      tapButton((texts) => texts.block.listTitle),
    ),
  },
  about: {
    arrange: chainSteps(
      openSettings,
      tapButton((texts) => texts.about.title),
    ),
  },
  terms: {
    arrange: chainSteps(
      openSettings,
      tapButton((texts) => texts.legal.terms),
    ),
  },
  reports: { user: 'moderator', arrange: openReports },
  'reports-resolved': {
    user: 'moderator',
    arrange: chainSteps(
      openReports,
      tapSegment((texts) => texts.moderation.resolved),
    ),
  },
  merge: {
    user: 'moderator',
    link: 'dish',
    arrange: chainSteps(
      openMenu,
      tapButton((texts) => texts.moderation.merge),
    ),
  },
};
