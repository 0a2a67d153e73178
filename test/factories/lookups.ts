import { recordLookup } from '@/modules/words/data/lookup.queries';

export function insertLookup(transaction, { createdAt = new Date(), ...overrides } = {}) {
  const meaning = overrides.blockReason ? '' : 'A mountain that lets out melted rock.';
  const lookup = { term: 'volcano', language: 'en', meaning, blockReason: null, ...overrides };
  return recordLookup(transaction, lookup, createdAt);
}
