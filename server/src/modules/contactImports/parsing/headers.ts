import { foldText } from '@worksprig/core/common';
import type { ImportField } from '@worksprig/core/contactImports';
import { normalizeKeyword } from './cells';

/**
 * What a header says about its column. `name` is a full name or one part of it. The last four
 * hold consent, and differ in what a yes, a no and an empty cell mean.
 */
export type HeaderKind =
  | Exclude<ImportField, 'consent' | 'unsubscribed'>
  | 'name'
  | 'optOut'
  | 'status'
  | 'subscription'
  | 'optIn';

const EMAIL =
  'e?mail|courriel|correo(electronico)?|correioeletronico|postaelettronica|eposta?|sahkoposti|(электронная|эл)?почта|メール(アドレス)?|(电子)?邮箱|电子邮件|電子郵件|이메일';
const ADDRESS = 'address|addr|adress?e?|direccionde|enderecode|indirizzo|id';
const PHONE =
  'phone|telephone|tel|telefon[eo]?|telefoon|rufnummer|landline|puhelin|телефон|電話(番号)?|电话|전화(번호)?';
const NUMBER = '(number|nummer|numero|no|nr)?\\d?(value)?';
const QUALIFIER =
  '(primary|main|work|business|home|personal|other|contact|customer|client|member|subscriber|attendee|your)?';
const CHANNEL = '(e?mails?|marketing|newsletter|list){0,2}';
const OPT_IN =
  '(double)?opt(ed)?in|consent(ed|ement|imiento|imento)?|consenso|permission|einwilligungs?|zustimmungs?|toestemming|samtycke|zgoda';
const DATE = 'at|on|am|le|date|datum|data|fecha|time|timestamp|datetime';
const SOURCE =
  'source|method|origin|quelle|herkunft|origen|origem|origine|fonte|fuente|bron';
const OF = '(of|der|du|de|del|di|do|van)?';

// An opt-out from another channel, or a detail of an opt-out, is not an opt-out from email.
const UNRELATED_OPT_OUT =
  'reason|grund|motif|campaign|source|method|url|link|token|sms|text|phone|call|fax|whatsapp|push|postal|directmail|photo|tracking|(ip|id)$';

// The first matching rule decides, and an earlier rule ranks its column higher.
const HEADER_RULES: [HeaderKind, string][] = [
  ['email', `${QUALIFIER}(${ADDRESS})?(${EMAIL})\\d?(${ADDRESS}|value)?\\d?`],
  [
    'firstName',
    `${QUALIFIER}(first|given|fore|f)names?|first|vorname|prenom|voornaam|fornamn|fornavn|etunimi|imie|primeironome|имя|名`,
  ],
  [
    'lastName',
    `${QUALIFIER}(last|family|sur|l)name|last|nachname|familienname|nomdefamille|apellidos?|cognome|sobrenome|apelido|achternaam|efternamn|e[ft]ternavn|sukunimi|nazwisko|фамилия|姓`,
  ],
  [
    'fullName',
    '(full|display)name|nomcomplet|nom(br)?ecompleto|vollstandigername|volledigenaam|фио|氏名|姓名',
  ],
  ['name', `${QUALIFIER}name|nom|nombre|nome|naam|namn|navn|nimi|名前|이름`],
  [
    'phone',
    `(mobile?|mobiel|cell|cellulare?|celular|movil|handy|portable|telemovel|sms|手机)(${PHONE})?${NUMBER}`,
  ],
  ['phone', `${QUALIFIER}(numerod[ei])?(${PHONE})${NUMBER}`],
  [
    'tags',
    'tags?|labels?|groups|groupmembership|categor(y|ies|ias)|kategorien?|schlagw(o|oe)rter?|gruppen|etiquet(te|a)s|etichette|motscles|теги|タグ|标签',
  ],
  [
    'notes',
    'notes?|comments?|notiz(en)?|bemerkung(en)?|notas?|remarques?|commentaires?|opmerkingen',
  ],
  [
    'consentSource',
    `${CHANNEL}(${OPT_IN}|signup|subscription)(${SOURCE})|(${SOURCE})${OF}(${OPT_IN})`,
  ],
  ['consentSource', 'source|quelle|origen|origem|fuente|bron'],
  ['consentAt', `confirm(ed|ation)?(${DATE})`],
  [
    'consentAt',
    `${CHANNEL}(${OPT_IN}|sign(ed)?up|subscribed?|subscription|anmelde)(${DATE})|(${DATE})${OF}(${OPT_IN}|subscribed)`,
  ],
  [
    'bounced',
    `(is|has|email)?((hard)?bounced?|cleaned|undeliverable|unzustellbar)(${DATE})?|cleantime|hardbounces`,
  ],
  [
    'optOut',
    `(?!.*(${UNRELATED_OPT_OUT})).*(unsub|opt(ed)?out|bl[ao]cklist|do(no|n)t(e?mail|contact)|suppress|abgemeldet|abmeld|desinscri|desabonn|disiscri|descadastr|afgemeld|uitgeschreven).*|(dadode)?baja|complained`,
  ],
  [
    'status',
    `${CHANNEL}(subscription|subscriber|member|contact)?(status|statut|estado|stato)`,
  ],
  [
    'subscription',
    `(is)?${CHANNEL}(subscribed(to)?|abonniert|abonnee?|suscrito|iscritto)${CHANNEL}`,
  ],
  [
    'optIn',
    `(has|gdpr)?${CHANNEL}(${OPT_IN})(given|status|to)?${CHANNEL}|accepts${CHANNEL}|newsletter|(email)?marketing`,
  ],
];

const HEADER_PATTERNS = HEADER_RULES.map(([kind, source], rank) => ({
  kind,
  rank,
  pattern: new RegExp(`^(${foldText(source)})$`),
}));

export const MAX_HEADER_LENGTH = 200;

export function classifyHeader(
  header: string,
): { kind: HeaderKind; rank: number } | undefined {
  const text = header.slice(0, MAX_HEADER_LENGTH);
  const findRule = (keyword: string) =>
    HEADER_PATTERNS.find(({ pattern }) => pattern.test(keyword));
  const rule = findRule(normalizeKeyword(text));
  if (rule) {
    return rule;
  }
  // A remark is ignored in "Phone (work)", but not where it names another channel: "Consent (SMS)".
  const [, label = '', remark = ''] = /^(.+)\((.*)\)\W*$/.exec(text) ?? [];
  return new RegExp(UNRELATED_OPT_OUT).test(normalizeKeyword(remark))
    ? undefined
    : findRule(normalizeKeyword(label));
}
