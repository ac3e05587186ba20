import { expect, jest } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';

const STEP_MS = 100;

/** A browser renders a string outside `Text`, but a phone does not. */
function findUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findUnwrappedStrings);
  return node && node.type !== 'Text' ? findUnwrappedStrings(node.children) : [];
}

/** Advances in steps, because the effects of one step start the requests and timers of the next. */
export async function advanceTime(durationMs = 600) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
  expect(findUnwrappedStrings(screen.toJSON())).toEqual([]);
}

/** Runs `emitEvent`, which acts as the server or the system, and lets the app respond. */
export async function deliverEvent(emitEvent) {
  act(() => void emitEvent());
  await advanceTime();
}

/** Of several matches, the last is the one in a sheet or dialog. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Completes the first step of Verify Identity. */
export async function enterPersonalDetails() {
  await fillField('Full name', 'Mira Okafor');
  await fillField('Date of birth', '14 March 1990');
  await pressButton(/^Country/);
  await pressControl('radio', 'Albania');
  await pressButton('Continue');
}
