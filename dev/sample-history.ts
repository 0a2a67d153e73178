import type { Transaction } from '@/database/database';
import { pendingCelebrations } from '@/database/schema/progress';
import type { Language } from '@/domain/enums';
import { toLocalDate } from '@/domain/local-date';
import { recordActivity } from '@/modules/progress/data/record-activity';
import { claimOverdueTaskRewards } from '@/modules/progress/data/task.mutations';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import {
  ADVENTURE_TOPIC,
  getAdventureExchanges,
  getMathExchanges,
  getShortExchanges,
  getTopicExchange,
  type SampleExchange,
} from './sample-data/content';
import { SCHEDULE, type SampleAction } from './sample-data/schedule';
import {
  insertBlockedQuestion,
  insertExchange,
  insertQuizResult,
  insertThread,
  insertWord,
  updateThread,
  type WriteContext,
} from './sample-data/writer';

export const SAMPLE_HISTORY_DAY_COUNT = 40;

const SESSION_END_HOUR = 17;
const SESSION_DURATION_MS = 40 * 60_000;
const MAX_STEPS_PER_SESSION = 10;

/** Adds `SAMPLE_HISTORY_DAY_COUNT` days of questions, words and progress that end at `now`. */
export async function insertSampleHistory(
  transaction: Transaction,
  language: Language,
  now: Date
): Promise<void> {
  const player = new SchedulePlayer(transaction, language);
  for (const [daysAgo, actions] of SCHEDULE) {
    const sessionEnd = daysAgo === 0 ? now : setHours(subDays(now, daysAgo), SESSION_END_HOUR);
    await player.playSession(actions, sessionEnd);
  }
  await transaction.delete(pendingCelebrations);
}

/** Writes each action's rows, then earns its rewards through the app's own rules. */
class SchedulePlayer {
  private readonly shortExchanges: SampleExchange[];
  private askThreadId: string | null = null;
  private timeMs = 0;
  private stepMs = 0;

  constructor(
    private readonly transaction: Transaction,
    private readonly language: Language
  ) {
    this.shortExchanges = getShortExchanges(language);
  }

  async playSession(actions: SampleAction[], end: Date): Promise<void> {
    this.timeMs = Math.max(startOfDay(end).getTime(), end.getTime() - SESSION_DURATION_MS);
    this.stepMs = (end.getTime() - this.timeMs) / MAX_STEPS_PER_SESSION;
    const start = new Date(this.timeMs);
    await claimOverdueTaskRewards(this.transaction, start);
    await recordActivity(this.transaction, { type: 'messageSent' }, start);
    for (const action of actions) {
      await this.playAction(action);
    }
  }

  private async playAction(action: SampleAction): Promise<void> {
    switch (action.type) {
      case 'topic': {
        const exchange = getTopicExchange(action.name, this.language);
        await this.askQuestions([exchange]);
        return insertWord(this.advanceClock(), exchange);
      }
      case 'shortQuestions':
        return this.askQuestions(this.shortExchanges.splice(0, action.count));
      case 'reportedQuestion':
        return this.askQuestions(this.shortExchanges.splice(0, 1), { isReported: true });
      case 'blockedQuestion':
        return insertBlockedQuestion(
          this.advanceClock(),
          this.getAskThreadId(),
          action.blockReason
        );
      case 'deleteAskThread':
        return this.deleteAskThread();
      case 'mathLesson':
        return this.playMathLesson();
      case 'adventure':
        return this.playAdventure(action.stepCount);
      case 'quiz':
        return insertQuizResult(this.advanceClock(), action.score);
      case 'qotd': {
        const { now } = this.advanceClock();
        return recordActivity(
          this.transaction,
          { type: 'qotdAnswered', date: toLocalDate(now) },
          now
        );
      }
    }
  }

  private async askQuestions(
    exchanges: SampleExchange[],
    { isReported = false } = {}
  ): Promise<void> {
    for (const exchange of exchanges) {
      const context = this.advanceClock();
      this.askThreadId ??= await insertThread(context, 'ask', exchange.question);
      await insertExchange(
        context,
        this.askThreadId,
        exchange,
        isReported ? { reportedAt: context.now, reportReason: 'confusing' } : {}
      );
    }
  }

  private async deleteAskThread(): Promise<void> {
    const context = this.advanceClock();
    await updateThread(context, this.getAskThreadId(), { deletedAt: context.now });
    this.askThreadId = null;
  }

  private async playMathLesson(): Promise<void> {
    let threadId: string | undefined;
    for (const exchange of getMathExchanges(this.language)) {
      const context = this.advanceClock();
      threadId ??= await insertThread(context, 'math', exchange.question);
      await insertExchange(context, threadId, exchange);
    }
  }

  /** A finished adventure is deleted, which frees its thread slot. */
  private async playAdventure(stepCount: number): Promise<void> {
    const exchanges = getAdventureExchanges(this.language);
    const threadId = await insertThread(
      this.advanceClock(),
      'adventure',
      ADVENTURE_TOPIC[this.language]
    );
    for (const exchange of exchanges.slice(0, stepCount)) {
      await insertExchange(this.advanceClock(), threadId, exchange);
    }
    const context = this.advanceClock();
    const isFinished = stepCount === exchanges.length;
    await updateThread(context, threadId, {
      adventureStep: stepCount,
      deletedAt: isFinished ? context.now : null,
    });
    if (isFinished) {
      await recordActivity(this.transaction, { type: 'adventureFinished', threadId }, context.now);
    }
  }

  private getAskThreadId(): string {
    if (this.askThreadId === null) {
      throw new Error('SCHEDULE uses the ask thread before a question has created it');
    }
    return this.askThreadId;
  }

  private advanceClock(): WriteContext {
    this.timeMs += this.stepMs;
    return { transaction: this.transaction, language: this.language, now: new Date(this.timeMs) };
  }
}
