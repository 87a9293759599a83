import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getRunVariable } from './runEnvironment';

interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

/** Returns the messages sent to `recipient`, oldest first. Mail is sent after the API responds. */
export function listMailMessages(recipient: string): MailMessage[] {
  const directory = path.join(getRunVariable('E2E_DATA_DIRECTORY'), 'mail');
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .sort()
    .map((fileName): MailMessage =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .filter((message) => message.recipient === recipient);
}
