// Each string lists interchangeable tokens, in the form that tokenizeText returns.
const STREET_TYPE_GROUPS = [
  'avenue avenida ave av avda',
  'boulevard bulevar blvd bvar blvr bvd bv br',
  'calle',
  'camino cno',
  'carrer',
  'court ct',
  'crescent cres',
  'drive dr',
  'highway hwy',
  'lane ln',
  'parade pde',
  'parkway pkwy',
  'pasaje pje psje',
  'place pl',
  'rambla rbla',
  'road rd',
  'route rte rt',
  'rua',
  'rue',
  'straat str',
  'strasse str',
  'street streets st sts',
  'terrace tce',
  'ulica ul',
  'via',
];

const OTHER_SYNONYM_GROUPS = [
  'centre center ctr',
  'coronel cnel',
  'doctor dr',
  'fort ft',
  'general gral',
  'harbour harbor',
  'heights hts',
  'junior jr',
  'mount mountain mt mtn',
  'park pk',
  'parque pque',
  'plaza pza',
  'point port pt',
  'presidente pte',
  'punta pta',
  'saint sankt st',
  'sainte ste',
  'santa sta',
  'santo sto',
  'septiembre setiembre',
  'square sq',
  'station stn',
  'north n nth',
  'south s sth',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
];

const splitGroup = (group) => group.split(' ');

const synonymsByToken = new Map();
for (const group of [...STREET_TYPE_GROUPS, ...OTHER_SYNONYM_GROUPS].map(splitGroup)) {
  for (const token of group) {
    synonymsByToken.set(token, [...(synonymsByToken.get(token) ?? []), ...group]);
  }
}

export const STREET_TYPES = new Set(STREET_TYPE_GROUPS.flatMap(splitGroup));

/** Tokens that people add to a name or leave out of it without meaning another place. */
export const STOP_WORDS = new Set(
  [
    'the of and at in near cbd city district downtown neighborhood neighbourhood county',
    'el la las los de del y en barrio bis departamento provincia',
    'am an der',
  ].flatMap(splitGroup),
);

/** Tokens that say little about which place a name means. */
export const GENERIC_TOKENS = [
  ...STOP_WORDS,
  ...STREET_TYPES,
  ...splitGroup('brigadier coronel doctor general ingeniero presidente'),
];

/** Returns `token` and every token that is interchangeable with it. */
export function listSynonyms(token) {
  if (synonymsByToken.has(token)) return synonymsByToken.get(token);
  // "Landstr." abbreviates a compound.
  return token.endsWith('str') ? [token, `${token}asse`, `${token}aat`] : [token];
}
