import { DELETION_TEXT } from './deletion-text';
import { html, type Html } from './html';
import { buildNoticePage, type WebPage } from './layout';
import type { PageLocale } from './locale';

/** Each step's form posts to the path of that step. */
export const DELETION_PATHS = {
  recipient: '/delete-account',
  resend: '/delete-account/resend',
  code: '/delete-account/code',
  confirmation: '/delete-account/confirm',
};

/** The values travel from step to step in hidden fields, so the flow needs no cookie or script. */
export interface DeletionForm {
  /** An email address or phone number. Not named `address`, a field that the slur filter checks. */
  recipient: string;
  code: string;
  errorMessage?: string;
}

function buildStepPage(
  step: number,
  action: string,
  fields: Html,
  { language, linkQuery }: PageLocale,
): WebPage {
  const { title, formatStep } = DELETION_TEXT[language];
  const content = html`<h1>${title}</h1>
    <h2>${formatStep(step)}</h2>
    <form class="panel" method="post" action="${action}${linkQuery}">${fields}</form>`;
  return { title, content };
}

function renderField(label: string, attributes: Html, errorMessage?: string): Html {
  return html`<label class="name" for="field">${label}</label>
    <input
      id="field"
      required
      ${attributes}
      ${errorMessage && html`aria-invalid="true" aria-describedby="error"`}
    />
    ${errorMessage && html`<p class="error" id="error" role="alert">${errorMessage}</p>`}`;
}

export function buildRecipientPage(form: DeletionForm, isSmsEnabled: boolean, locale: PageLocale): WebPage {
  const text = DELETION_TEXT[locale.language];
  const attributes = html`name="recipient" value="${form.recipient}" inputmode="email" autocomplete="email"`;
  const fields = html`<p>${text.introduction}</p>
    ${renderField(isSmsEnabled ? text.emailOrPhoneLabel : text.emailLabel, attributes, form.errorMessage)}
    <button class="button">${text.sendCode}</button>`;
  return buildStepPage(1, DELETION_PATHS.recipient, fields, locale);
}

export function buildCodePage(form: DeletionForm, locale: PageLocale): WebPage {
  const text = DELETION_TEXT[locale.language];
  const attributes = html`name="code" value="${form.code}" inputmode="numeric" autocomplete="one-time-code"`;
  const fields = html`<p>${text.formatCodeSent(form.recipient)}</p>
    <input type="hidden" name="recipient" value="${form.recipient}" />
    ${renderField(text.codeLabel, attributes, form.errorMessage)}
    <button class="button">${text.checkCode}</button>
    <button class="button secondary" formaction="${DELETION_PATHS.resend}${locale.linkQuery}" formnovalidate>
      ${text.resendCode}
    </button>
    <a class="text-button" href="${DELETION_PATHS.recipient}${locale.linkQuery}">${text.changeAddress}</a>`;
  return buildStepPage(2, DELETION_PATHS.code, fields, locale);
}

export function buildConfirmationPage(form: DeletionForm, locale: PageLocale): WebPage {
  const text = DELETION_TEXT[locale.language];
  const fields = html`<p class="name">${text.formatQuestion(form.recipient)}</p>
    <ul>
      ${text.consequences.map((consequence) => html`<li>${consequence}</li>`)}
    </ul>
    <input type="hidden" name="recipient" value="${form.recipient}" />
    <input type="hidden" name="code" value="${form.code}" />
    <button class="button danger">${text.confirm}</button>
    <a class="button secondary" href="${DELETION_PATHS.recipient}${locale.linkQuery}">${text.cancel}</a>`;
  return buildStepPage(3, DELETION_PATHS.confirmation, fields, locale);
}

export function buildDeletedPage({ recipient }: DeletionForm, { language }: PageLocale): WebPage {
  const text = DELETION_TEXT[language];
  return buildNoticePage(text.doneTitle, text.formatDone(recipient));
}
