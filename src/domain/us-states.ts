/** Postal codes of the states, the District of Columbia and the territories. */
const STATE_CODES = new Set(
  `AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM
  NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY AS GU MP PR VI`.split(/\s+/),
);

export function isStateCode(code: string): boolean {
  return STATE_CODES.has(code);
}
