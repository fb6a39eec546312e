/** Never sent. Fills in letters, and tells redaction which identifiers to remove. */
export type Profile = {
  name: string;
  /** May contain line breaks. */
  address: string;
  phone: string;
  memberId: string;
  householdNames: string[];
};

export const EMPTY_PROFILE: Profile = {
  name: '',
  address: '',
  phone: '',
  memberId: '',
  householdNames: [],
};
