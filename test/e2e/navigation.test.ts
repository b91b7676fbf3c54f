import { test } from 'vitest';
import { useApp } from './support/app';
import { publishNearby, searchFor, signUp } from './support/flows';

const { server, openPhone } = useApp();

async function openSearchResults(dishName: string) {
  await publishNearby(await server.createMember(), { dishName });
  const phone = await openPhone();
  await searchFor(phone, dishName);
  return phone;
}

test('a double tap on a card opens one page', async () => {
  const phone = await openSearchResults('Salmorejo');

  // Both taps reach the card, as they do on a phone before the new page covers it.
  await phone.getByTestId('dish-card').evaluate((card: HTMLElement) => {
    card.click();
    card.click();
  });
  await phone.tapButton('Back');

  await phone.expectRole('tab', 'Search');
});

test('the review form that a guest asked for opens after sign-up', async () => {
  const phone = await openSearchResults('Fabada');
  await phone.getByTestId('dish-card').click();
  await phone.tapButton('Review this dish');

  await signUp(phone, server, 'first_review');

  await phone.expectRole('button', 'Publish');
});
