const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** For text and for attributes in double quotes. */
export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, (sign) => ENTITIES[sign] ?? '');

/** The palette's colour for each answer. */
export const ANSWER_TONES = { going: 'positive', maybe: 'caution', not_going: 'negative' } as const;
