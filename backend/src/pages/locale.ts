import { languageField, type Language } from '@platazo/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getRequestLanguage } from '../http/language';
import { PAGE_TEXT } from './text';

export interface PageLocale {
  language: Language;
  text: (typeof PAGE_TEXT)[Language];
  /** Appended to every link, so that a language chosen with `?lang=` lasts without a cookie. */
  linkQuery: string;
}

const languageQuery = z.object({ lang: languageField });

/** `?lang=` overrides Accept-Language. An unknown value is ignored, so that a mangled link still opens. */
export function getPageLocale(request: FastifyRequest): PageLocale {
  const chosenLanguage = languageQuery.safeParse(request.query).data?.lang;
  const language = chosenLanguage ?? getRequestLanguage(request);
  return { language, text: PAGE_TEXT[language], linkQuery: chosenLanguage ? `?lang=${chosenLanguage}` : '' };
}
