import i18next from 'i18next';
import { z } from 'zod';

import type { PollContent } from '@/shared/services/messaging/models';
import {
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_QUESTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '@/shared/utils/messageLimits';

export interface PollFormValues {
  question: string;
  options: { text: string }[];
  isMultipleChoice: boolean;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, i18next.t('chats:poll.tooLong', { maxLength }));
}

/** Blank options are permitted, and omitted from the poll, while enough others are filled in. */
export function createPollSchema(): z.ZodType<PollFormValues, PollFormValues> {
  return z.object({
    question: createTextSchema(MAX_POLL_QUESTION_LENGTH).min(
      1,
      i18next.t('chats:poll.questionRequired'),
    ),
    isMultipleChoice: z.boolean(),
    options: z
      .array(z.object({ text: createTextSchema(MAX_POLL_OPTION_LENGTH) }))
      .superRefine((options, context) => {
        const texts = options.map(({ text }) => text.toLowerCase());
        const addIssue = (index: number, message: string): void =>
          context.addIssue({ code: 'custom', path: [index, 'text'], message });

        if (texts.filter(Boolean).length < MIN_POLL_OPTION_COUNT) {
          addIssue(texts.indexOf(''), i18next.t('chats:poll.tooFewOptions'));
        }
        texts.forEach((text, index) => {
          if (text && texts.indexOf(text) < index) {
            addIssue(index, i18next.t('chats:poll.duplicateOption'));
          }
        });
      }),
  });
}

export function toPollContent({ options, ...values }: PollFormValues): PollContent {
  return { ...values, kind: 'poll', options: options.map(({ text }) => text).filter(Boolean) };
}

/** Returns the vote after the user taps `optionIndex`. Tapping a chosen option withdraws it. */
export function toggleVote(
  currentIndexes: number[],
  optionIndex: number,
  isMultipleChoice: boolean,
): number[] {
  if (currentIndexes.includes(optionIndex)) {
    return currentIndexes.filter((index) => index !== optionIndex);
  }
  return isMultipleChoice ? [...currentIndexes, optionIndex] : [optionIndex];
}
