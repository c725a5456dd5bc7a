const PHONE_NUMBER_PATTERN = /: (\d[\d -]+)$/;

interface Helpline {
  kind: 'phone' | 'website';
  /** The number or the host name, as the reply writes it. */
  address: string;
  url: string;
}

/** The second paragraph of a crisis reply is either `<name>: <phone number>` or a host name. */
export function parseHelpline(crisisReply: string): Helpline {
  const [, paragraph = ''] = crisisReply.split('\n\n');
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(paragraph)?.[1];
  return phoneNumber
    ? { kind: 'phone', address: phoneNumber, url: `tel:${phoneNumber.replace(/\D/g, '')}` }
    : { kind: 'website', address: paragraph, url: `https://${paragraph}` };
}
