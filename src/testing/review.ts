import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/DoubleTapGuard';

import { advanceTime } from './device';
import { pressControl } from './renderApp';

/** The label includes the due count, if any card is due. */
export const REVIEW_TAB_LABEL = /^Review(,|$)/;

/** Presses a control late enough that the press is not the second tap of a double tap. */
export async function pressGuardedControl(label: string | RegExp): Promise<void> {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl(label);
}

export async function startReview(): Promise<void> {
  await pressControl(REVIEW_TAB_LABEL);
  await pressControl('Start review');
}

export async function revealCard(): Promise<void> {
  await pressGuardedControl('Tap to reveal');
}

/** Reveals the current card and grades it. */
export async function answerCard(gradeLabel: 'Again' | 'Hard' | 'Good' | 'Easy'): Promise<void> {
  await revealCard();
  await pressGuardedControl(new RegExp(`^${gradeLabel},`));
}
