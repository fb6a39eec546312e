/** Postal code, name and the leading digits of the ZIP codes of each state, territory and military region. */
const STATES = `
  al alabama 35 36, ak alaska 99, az arizona 85 86, ar arkansas 71 72, ca california 9,
  co colorado 80 81, ct connecticut 06, de delaware 19, dc columbia 20, fl florida 32 33 34,
  ga georgia 30 31 39, hi hawaii 96, id idaho 83, il illinois 60 61 62, in indiana 46 47,
  ia iowa 50 51 52, ks kansas 66 67, ky kentucky 40 41 42, la louisiana 70 71, me maine 03 04,
  md maryland 20 21, ma massachusetts 01 02, mi michigan 48 49, mn minnesota 55 56,
  ms mississippi 38 39, mo missouri 63 64 65, mt montana 59, ne nebraska 68 69, nv nevada 88 89,
  nh hampshire 03, nj jersey 07 08, nm mexico 87 88, ny york 1, nc carolina 27 28, nd dakota 58,
  oh ohio 43 44 45, ok oklahoma 73 74, or oregon 97, pa pennsylvania 15 16 17 18 19, ri island 02,
  sc carolina 29, sd dakota 57, tn tennessee 37 38, tx texas 7 88, ut utah 84, vt vermont 05,
  va virginia 20 22 23 24, wa washington 98 99, wv virginia 24 25 26, wi wisconsin 53 54,
  wy wyoming 82 83, pr rico 00, gu guam 96, vi islands 00, aa americas 34, ae europe 09,
  ap pacific 96
`
  .split(',')
  .map((entry) => entry.trim().split(' '));

/** A scan confuses `I`, `l` and `1`, and `O` and `0`, so states are compared without them. */
function getStateKey(word: string): string {
  return word.replace(/[l1]/g, 'i').replaceAll('0', 'o');
}

/** Keyed by postal code, by the last word of the name, and by its abbreviations: `okla.` */
const ZIP_PREFIXES_BY_STATE = new Map<string, string[]>();
for (const [code = '', name = '', ...prefixes] of STATES) {
  const abbreviations = [3, 4, 5].map((length) => `${name.slice(0, length)}.`);
  for (const key of [code, name, ...abbreviations].map(getStateKey)) {
    ZIP_PREFIXES_BY_STATE.set(key, [...(ZIP_PREFIXES_BY_STATE.get(key) ?? []), ...prefixes]);
  }
}

export function isState(word: string): boolean {
  return ZIP_PREFIXES_BY_STATE.has(getStateKey(word));
}

/** Tells `Hartford, CT 06103` from `Head, CT 70450`, which ends in a procedure code. */
export function isZipOfState(zip: string, state: string): boolean {
  const digits = zip.replace(/[il]/g, '1').replaceAll('o', '0');
  const prefixes = ZIP_PREFIXES_BY_STATE.get(getStateKey(state)) ?? [];
  return prefixes.some((prefix) => digits.startsWith(prefix));
}
