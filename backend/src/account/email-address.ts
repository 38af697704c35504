import { domainToASCII, domainToUnicode } from 'node:url';

import { emailSchema } from '@keyloom/contracts/account';

function convertDomain(email: string, convert: (domain: string) => string): string {
  const [localPart, domain] = email.split('@');
  return `${localPart}@${convert(domain) || domain}`;
}

/** Gives an email as it is stored: both spellings of an internationalized domain select one account. */
export const storedEmailSchema = emailSchema.transform((email) => convertDomain(email, domainToASCII));

export function formatStoredEmail(email: string): string {
  return convertDomain(email, domainToUnicode);
}
