import { formatCount } from '@worksprig/core/common';
import { formatMinutes } from '@worksprig/core/focus';
import type { ModelScript } from './script';

function describeFocus(prompt: string): string {
  const minutes = Number(/last 7 days: (\d+)/.exec(prompt)?.[1]);
  const streak = Number(/streak in days: (\d+)/.exec(prompt)?.[1]);
  return `You focused for ${formatMinutes(minutes)} in the last 7 days, and your streak is ${formatCount(streak, 'day')}. Pick one job now and give it 25 minutes before you open your inbox.`;
}

function describeHabits(prompt: string): string {
  const habitName = /^- "(.*)": streak.*not done today$/m.exec(prompt)?.[1];
  return habitName
    ? `“${habitName}” is still open today. Tie it to something you already do, such as your first coffee.`
    : 'You have no habit left to check off today.';
}

export const answerAsCoach: ModelScript = ({ messages }) => {
  const prompt = messages[0]?.content;
  if (!prompt?.startsWith('You are the focus coach')) {
    return undefined;
  }
  const isAboutHabits = /habit/i.test(messages.at(-1)?.content ?? '');
  const answer = isAboutHabits ? describeHabits(prompt) : describeFocus(prompt);
  return {
    content: `${answer}\n\n(A scripted stand-in wrote this, not a real model.)`,
  };
};
