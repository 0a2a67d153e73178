export interface Helpline {
  purpose: 'children' | 'crisis' | 'abuse' | 'emergency' | 'police' | 'ambulance';
  /** The organisation's own name; never translated. */
  name?: string;
  number: string;
}

/** Keyed by ISO 3166-1 region code. A person rechecks every number before a release. */
const HELPLINES_BY_REGION: Partial<Record<string, readonly Helpline[]>> = {
  US: [
    { purpose: 'crisis', name: '988 Lifeline', number: '988' },
    { purpose: 'abuse', name: 'Childhelp', number: '1-800-422-4453' },
    { purpose: 'emergency', number: '911' },
  ],
  CA: [
    { purpose: 'children', name: 'Kids Help Phone', number: '1-800-668-6868' },
    { purpose: 'emergency', number: '911' },
  ],
  GB: [
    { purpose: 'children', name: 'Childline', number: '0800 1111' },
    { purpose: 'emergency', number: '999' },
  ],
  AU: [
    { purpose: 'children', name: 'Kids Helpline', number: '1800 55 1800' },
    { purpose: 'emergency', number: '000' },
  ],
  ES: [
    { purpose: 'children', name: 'ANAR', number: '900 20 20 10' },
    { purpose: 'crisis', number: '024' },
    { purpose: 'emergency', number: '112' },
  ],
  MX: [
    { purpose: 'crisis', name: 'Línea de la Vida', number: '800 911 2000' },
    { purpose: 'emergency', number: '911' },
  ],
  CN: [
    { purpose: 'children', number: '12355' },
    { purpose: 'crisis', number: '12356' },
    { purpose: 'police', number: '110' },
    { purpose: 'ambulance', number: '120' },
  ],
};

/** Returns no helpline for an unlisted region: another region's number would not connect. */
export function getHelplines(regionCode: string | null): readonly Helpline[] {
  return HELPLINES_BY_REGION[regionCode ?? ''] ?? [];
}

export function getDialUrl(number: string): string {
  return `tel:${number.replace(/\D/g, '')}`;
}

/** Separates the digits, because a speech engine reads "911" as "nine hundred eleven". */
export function spellDigits(number: string): string {
  return number
    .split(/\D+/)
    .map((group) => Array.from(group).join(' '))
    .join(', ');
}
