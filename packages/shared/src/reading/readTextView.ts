// What Read Text shows, and the few things that it says in its own words.

export interface ReadTextView {
  status: 'looking' | 'reading' | 'paused' | 'failed';
  /** The block being spoken, or the last one. */
  text: string | null;
  /** Its BCP-47 tag. */
  language: string | null;
}

export const READ_TEXT_NOTICES = {
  paused: 'Paused',
  resumed: 'Resumed',
  cutOff: 'May be cut off',
  nothingInView: 'No text found',
  failed: "Can't read text right now",
};
