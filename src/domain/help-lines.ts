/** The federal help lines. Verify a number against the agency's site before adding it. */
export const HELP_LINES = {
  laborDepartment: '866-444-3272',
  marketplace: '800-318-2596',
  medicare: '800-633-4227',
  noSurprises: '800-985-3059',
} as const;
