/** A short form, then what it may stand for. */
const SHORT_FORMS = `st street saint sankt|ste sainte|str strasse street straat|rd road|ln lane|dr drive doctor
  doktor docteur|ave avenue|av avenue avenida|avda avenida|blvd boulevard|bd boulevard|bld boulevard
  |bvd boulevard|ct court|pl place platz plaza|sq square|cres crescent|cl close|ter terrace|tce terrace
  |cir circle|gdns gardens|hwy highway|pkwy parkway|fwy freeway|expy expressway|trl trail|wy way
  |rte route|rt route|mt mount mont|ft fort|pt point port|hts heights|ctr centre center|centre center
  |pk park|stn station|intl international|natl national|n north nord|s south sud san|e east|w west
  |ne northeast|nw northwest|se southeast|sw southwest|r rue rua|ch chemin|imp impasse|fg faubourg
  |prom promenade|esc escalier|c calle|pza piazza plaza|sta santa|ul ulica|hbf hauptbahnhof|bhf bahnhof
  |1 first|2 second|3 third|4 fourth|5 fifth|6 sixth|7 seventh|8 eighth|9 ninth`;

const OTHER_FORMS = new Map<string, string[]>();
for (const line of SHORT_FORMS.split('|')) {
  const [short, ...longs] = line.trim().split(/\s+/);
  OTHER_FORMS.set(short, [...(OTHER_FORMS.get(short) ?? []), ...longs]);
  // "First" may be a street's number, but a house's number is never a word.
  if (/\d/.test(short)) OTHER_FORMS.delete(short);
  for (const long of longs) OTHER_FORMS.set(long, [...(OTHER_FORMS.get(long) ?? []), short]);
}

/** What else a map may write for this word: "road" for "rd", and "rd" for "road". */
export function otherForms(word: string): string[] {
  return OTHER_FORMS.get(word) ?? [];
}
