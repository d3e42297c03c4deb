import type { Consent } from '@worksprig/core/contacts';
import { normalizeKeyword } from './cells';
import type { TimestampParser } from './dates';
import type { HeaderKind } from './headers';

/** What one cell states about its address. */
export type ConsentSignal = Consent | 'bounced';

/** `active` says that an address is not blocked, which is no opt-in. */
type ValueMeaning = ConsentSignal | 'yes' | 'no' | 'active' | 'empty';

const KEYWORDS: Record<ValueMeaning, string> = {
  yes: 'yes y true t 1 x on checked agreed iagree accepted granted given ja j wahr oui vrai si verdadero vero sim verdadeiro waar tak ano igen evet kyllä да истина はい 是 예',
  no: 'no n false f 0 off unchecked declined denied nein falsch non faux falso não nee onwaar nej nei nie ne nem hayır ei нет ложь いいえ 否 아니요',
  opted_in:
    'optedin optin doubleoptin subscribed consented angemeldet abonniert eingewilligt abonné inscrit suscrito iscritto inscrito aangemeld',
  unsubscribed:
    'unsubscribed unsubscribe unsub optedout optout withdrawn revoked blocklisted blacklisted blocked suppressed complained complaint spam junk donotemail donotmail donotcontact abgemeldet ausgetragen widerrufen désabonné désabonnée désinscrit désinscrite baja dadodebaja desuscrito disiscritto descadastrado afgemeld uitgeschreven отписан',
  bounced:
    'bounced bounce hardbounce hardbounced cleaned undeliverable unzustellbar rebotado',
  unknown:
    'unknown pending unconfirmed nonsubscribed notsubscribed neversubscribed transactional disabled inactive archived unbekannt',
  active: 'active enabled aktiv actif activo attivo ativo actief',
  empty: 'na null nil none never undefined',
};

const MEANINGS = new Map(
  Object.entries(KEYWORDS).flatMap(([meaning, keywords]) =>
    keywords
      .split(' ')
      .map(word => [normalizeKeyword(word), meaning as ValueMeaning] as const),
  ),
);
const CHECK_MARK_PATTERN = /^[✓✔☑✅]/;
// "Unsubscribed on 3 March", "Opted out by phone".
const WITHDRAWAL_PHRASE_PATTERN = /^(unsubscribed|optedout|abgemeldet)/;
const CHANNEL_LIST_PATTERN = /^\[.*(sms|whatsapp|push)/i;

/** Undefined for text that is none of the known spellings. */
export function findValueMeaning(text: string): ValueMeaning | undefined {
  if (CHECK_MARK_PATTERN.test(text)) {
    return 'yes';
  }
  // Data frames write 1 and 0 as 1.0 and 0.0.
  const keyword = normalizeKeyword(text.replace(/^([01])\.0$/, '$1'));
  if (WITHDRAWAL_PHRASE_PATTERN.test(keyword)) {
    return 'unsubscribed';
  }
  // Punctuation alone, or a date of zeros, stands for no value.
  return /^(00+)?$/.test(keyword) ? 'empty' : MEANINGS.get(keyword);
}

/** Whether a column that flags addresses, with a yes, a date or a remark, flags this one. */
function isFlagged(text: string, meaning: ValueMeaning | undefined): boolean {
  if (meaning) {
    return ['yes', 'unsubscribed', 'bounced'].includes(meaning);
  }
  return !CHANNEL_LIST_PATTERN.test(text) || /mail/i.test(text);
}

/** Undefined when the cell leaves the consent open, so that the choice for the file applies. */
export function readConsentSignal(
  kind: HeaderKind | undefined,
  text: string,
  parseTimestamp: TimestampParser,
): ConsentSignal | undefined {
  const meaning = findValueMeaning(text);
  if (kind === 'optOut' || kind === 'bounced') {
    const signal = kind === 'optOut' ? 'unsubscribed' : 'bounced';
    return isFlagged(text, meaning) ? signal : undefined;
  }
  switch (meaning) {
    case 'yes':
      return 'opted_in';
    case 'no':
      return kind === 'subscription' ? 'unsubscribed' : 'unknown';
    case 'active':
      return undefined;
    case 'empty':
      return 'unknown';
    case undefined:
      return parseTimestamp(text).status === 'invalid' ? 'unknown' : 'opted_in';
    default:
      return meaning;
  }
}
