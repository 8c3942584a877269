/** Change this with the legal texts: every user is then asked for consent again. */
export const TERMS_VERSION = '2027-01-09';
