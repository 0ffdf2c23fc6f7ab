import { fireEvent, screen } from '@testing-library/react-native';

import { buildAdmin } from './builders';
import { buildQueue } from './callBuilders';
import { pressControl, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Signs an admin in and opens "Queues and escalation". */
export async function openQueueList(options: RenderOptions = {}) {
  const environment = await renderApp({ user: buildAdmin(), ...options });
  await pressControl('Admin', 'tab');
  await pressControl(/Queues and escalation/);
  return environment;
}

/** Opens the editor of `queue`, which is also the fake API's record. `options.queues` are the other queues. */
export async function openQueueEditor(queue = buildQueue(), options: RenderOptions = {}) {
  const environment = await openQueueList({ ...options, queues: [queue, ...(options.queues ?? [])] });
  await pressControl(new RegExp(queue.name));
  await screen.findByLabelText('Queue name');
  return { ...environment, queue };
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Saves on a phone, and waits for the editor to return to the list. */
export async function saveQueue(): Promise<void> {
  await pressControl('Save queue');
  await screen.findByRole('button', { name: 'Add queue' });
}
