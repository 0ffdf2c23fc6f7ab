import { isCalendarDate } from '../calendarDate';
import type { Answer, FormField, VitalAnswer } from './formTypes';

/** "No" and 0 are answers. Blank text and an empty selection are not. */
export function isAnswered(answer: Answer | undefined): answer is Answer {
  if (typeof answer === 'string') return answer.trim() !== '';
  if (Array.isArray(answer)) return answer.length > 0;
  return answer !== undefined;
}

export function isVitalAnswer(answer: Answer | undefined): answer is VitalAnswer {
  return typeof answer === 'object' && !Array.isArray(answer);
}

/** Returns whether `answer` has the type of `field` and, where it has options, is among them. */
export function isAnswerOfField({ type, options = [] }: FormField, answer: Answer): boolean {
  switch (type) {
    case 'text':
      return typeof answer === 'string';
    case 'number':
      return Number.isFinite(answer);
    case 'choice':
      return typeof answer === 'string' && options.includes(answer);
    case 'multi':
      return (
        Array.isArray(answer) &&
        new Set(answer).size === answer.length &&
        answer.every((option) => options.includes(option))
      );
    case 'date':
      return typeof answer === 'string' && isCalendarDate(answer);
    case 'yesno':
      return typeof answer === 'boolean';
    case 'vitals':
      return isVitalAnswer(answer);
  }
}
