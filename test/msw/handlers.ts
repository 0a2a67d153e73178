import { http, HttpResponse } from 'msw';

export const API_URL = 'http://localhost:8000';

export const ANSWERS = {
  en: {
    text: 'Penguins have a thick layer of blubber that holds the heat in.',
    wordMeanings: [{ term: 'blubber', meaning: 'Fat that keeps sea animals warm.' }],
    suggestions: ['Do their feet get cold?', 'What do penguins eat?'],
  },
  es: {
    text: 'Los pingüinos tienen un plumaje muy denso que guarda el calor.',
    wordMeanings: [{ term: 'plumaje', meaning: 'Todas las plumas de un ave.' }],
    suggestions: ['¿Se les enfrían los pies?', '¿Qué comen los pingüinos?'],
  },
  zh: {
    text: '企鹅有一层厚厚的脂肪，可以留住热量。',
    wordMeanings: [{ term: '脂肪', meaning: '身体里储存能量、帮助保暖的油。' }],
    suggestions: ['企鹅的脚会冷吗？', '企鹅吃什么？'],
  },
};
export const DEFINITION = 'A short meaning for children.';
export const QOTD = { question: 'Why do cats purr?', answer: 'Cats purr when they feel calm.' };

/** Returns the body of an answered `/ask`, for tests that replace the handler. */
export function createAskResponse({ language = 'en', ...overrides } = {}) {
  const answer = ANSWERS[language];
  return {
    status: 'answered',
    language,
    ...answer,
    trickyWords: answer.wordMeanings.map(({ term }) => term),
    topicTag: 'animals',
    remaining: 9,
    blockReason: null,
    contextToken: 'context-token',
    pictureUrl: null,
    pictureCredit: null,
    ...overrides,
  };
}

/** Mirrors the server's routes and its quota, for one install. */
export function createHandlers() {
  const countsByDate = new Map();
  const getDateKey = () => new Date().toDateString();
  const getCount = () => countsByDate.get(getDateKey()) ?? 0;

  function getRemaining(premium, welcomeEndsAt) {
    const limit = new Date() < new Date(welcomeEndsAt) ? 10 : 5;
    return premium ? null : Math.max(0, limit - getCount());
  }

  return [
    http.post(`${API_URL}/ask`, async ({ request }) => {
      const { language, premium, picturesEnabled, welcomeEndsAt } = await request.json();
      if (getRemaining(premium, welcomeEndsAt) === 0) {
        return HttpResponse.json({ detail: 'The daily quota is spent' }, { status: 429 });
      }
      countsByDate.set(getDateKey(), getCount() + (premium ? 0 : 1));
      const picture = premium &&
        picturesEnabled && {
          pictureUrl: 'data:image/jpeg;base64,cGljdHVyZQ==',
          pictureCredit: 'Public domain',
        };
      const remaining = getRemaining(premium, welcomeEndsAt);
      return HttpResponse.json(createAskResponse({ language, remaining, ...picture }));
    }),
    http.get(`${API_URL}/quota`, ({ request }) => {
      const query = new URL(request.url).searchParams;
      const remaining = getRemaining(query.get('premium') === 'true', query.get('welcomeEndsAt'));
      return HttpResponse.json({ remaining });
    }),
    http.post(`${API_URL}/define`, () =>
      HttpResponse.json({ status: 'answered', meaning: DEFINITION, blockReason: null })
    ),
    http.get(`${API_URL}/qotd`, () => HttpResponse.json(QOTD)),
    http.post(`${API_URL}/installs`, () => new HttpResponse(null, { status: 204 })),
    http.post(`${API_URL}/reports`, () => new HttpResponse(null, { status: 204 })),
  ];
}
