const ZERO_WIDTH_SPACES = /[\u200B\u2060]/g
const EMOJI_STYLE = /\uFE0F/g

/** A nickname or location as it is stored: one line, single spaces. */
export const tidyName = (text: string) =>
  text
    .normalize('NFC')
    .replace(ZERO_WIDTH_SPACES, '')
    .replace(/\s+/g, ' ')
    .trim()

export const tidyNote = (text: string) => text.normalize('NFC').trim()

/** In code points, so that an emoji counts as one. */
export const lengthOf = (text: string) => [...text].length

/** Equal for names that differ only in case, spacing or encoding. */
export const nameKey = (text: string) =>
  tidyName(text)
    .normalize('NFKC')
    .replace(EMOJI_STYLE, '')
    // Through both cases, so that "ß" meets "SS".
    .toLowerCase()
    .toUpperCase()

export const compareNames = new Intl.Collator('en', { numeric: true }).compare
