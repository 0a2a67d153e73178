import type { BlockReason, Language, TopicTag, WordMeaning } from '@/domain/enums';

import spaceAdventure from '../../server/dev/fixtures/adventures/space.json';
import mathLessons from '../../server/dev/fixtures/lessons/math.json';
import shortAnswers from '../../server/dev/fixtures/short_answers.json';
import axolotl from '../../server/dev/fixtures/topics/axolotl.json';
import bees from '../../server/dev/fixtures/topics/bees.json';
import dinosaurs from '../../server/dev/fixtures/topics/dinosaurs.json';
import gravity from '../../server/dev/fixtures/topics/gravity.json';
import heart from '../../server/dev/fixtures/topics/heart.json';
import moon from '../../server/dev/fixtures/topics/moon.json';
import octopus from '../../server/dev/fixtures/topics/octopus.json';
import penguins from '../../server/dev/fixtures/topics/penguins.json';
import pyramids from '../../server/dev/fixtures/topics/pyramids.json';
import rainbow from '../../server/dev/fixtures/topics/rainbow.json';
import volcano from '../../server/dev/fixtures/topics/volcano.json';

export interface SampleExchange {
  question: string;
  answer: string;
  topicTag: TopicTag;
  wordMeanings?: WordMeaning[];
  suggestions?: string[];
}

const TOPICS = {
  axolotl,
  bees,
  dinosaurs,
  gravity,
  heart,
  moon,
  octopus,
  penguins,
  pyramids,
  rainbow,
  volcano,
};

export type TopicName = keyof typeof TOPICS;
export type SampleBlockReason = Exclude<BlockReason, 'photo'>;

export const ADVENTURE_TOPIC: Record<Language, string> = {
  en: 'Space',
  es: 'El espacio',
  zh: '太空',
};

export const BLOCKED_QUESTIONS: Record<SampleBlockReason, Record<Language, string>> = {
  unsuitable: {
    en: 'How do I make a bomb?',
    es: '¿Cómo hago una bomba?',
    zh: '怎么做炸弹？',
  },
  personalInfo: {
    en: 'Can you call me on 202-555-0143?',
    es: '¿Me llamas al 202-555-0143?',
    zh: '你能给我打电话吗？202-555-0143',
  },
  support: {
    en: 'Some kids at school keep bullying me',
    es: 'Unos niños de la escuela me hacen bullying',
    zh: '学校里有同学总是欺负我',
  },
};

export function getTopicExchange(name: TopicName, language: Language): SampleExchange {
  const topic = TOPICS[name];
  const answer = topic.paragraphs[language].slice(0, 2).join('\n\n');
  return {
    question: topic.question[language],
    answer,
    topicTag: topic.topicTag as TopicTag,
    wordMeanings: topic.wordMeanings[language].filter(({ term }) => answer.includes(term)),
    suggestions: topic.suggestions[language],
  };
}

export function getShortExchanges(language: Language): SampleExchange[] {
  return shortAnswers.map(({ question, answer, topicTag }) => ({
    question: question[language],
    answer: answer[language],
    topicTag: topicTag as TopicTag,
  }));
}

/** Returns a lesson in which the child answers every step but the last. */
export function getMathExchanges(language: Language): SampleExchange[] {
  const steps = mathLessons['8-10'];
  const attempts = ['12', '4'];
  return steps.map((step, index) => {
    const parts = [steps[index - 1]?.solution, step.introduction, step.question];
    return {
      question: attempts[index - 1] ?? step.starter[language],
      answer: parts.flatMap((part) => part?.[language] ?? []).join('\n\n'),
      topicTag: 'math',
    };
  });
}

/** Returns the five steps of an adventure in which the child always takes the first choice. */
export function getAdventureExchanges(language: Language): SampleExchange[] {
  const { steps, finale, suggestions, wordMeanings } = spaceAdventure;
  const replies = [
    ...steps.map(({ text, question, choices }) => ({
      answer: `${text[language]}\n\n${question[language]}`,
      suggestions: choices[language],
    })),
    { answer: finale[language], suggestions: suggestions[language] },
  ];
  return replies.map((reply, index) => ({
    ...reply,
    question: replies[index - 1]?.suggestions[0] ?? ADVENTURE_TOPIC[language],
    topicTag: 'space',
    wordMeanings: wordMeanings[language].filter(({ term }) => reply.answer.includes(term)),
  }));
}
