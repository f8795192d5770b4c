import { describe, expect, it } from 'vitest';

import { createTextSchema, normalizeSearchText } from '../text';

describe('normalizeSearchText', () => {
  it.each([
    ['  São   PAULO ', 'sao paulo'],
    ['Łódź', 'lodz'],
    ['İSTANBUL', 'istanbul'],
    ['King’s Cross', 'kings cross'],
    ['ＦＣ Straße', 'fc strasse'],
    ['الإسكندرية', 'الاسكندريه'],
    ['کراچی', 'كراچي'],
  ])('folds %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema({ maxLength: 3, requiredMessage: 'Enter a name.' });

  it('counts code points, not UTF-16 units', () => {
    expect(schema.parse('🥅🥅🥅')).toBe('🥅🥅🥅');
  });

  it('rejects text longer than maxLength', () => {
    expect(() => schema.parse('abcd')).toThrow('Use at most 3 characters.');
  });

  it('rejects whitespace-only text with requiredMessage', () => {
    expect(() => schema.parse('  ')).toThrow('Enter a name.');
  });

  it('rejects text of invisible characters with requiredMessage', () => {
    expect(() => schema.parse('\u200b \u3164')).toThrow('Enter a name.');
  });

  it('keeps the zero-width joiner of an emoji', () => {
    expect(schema.parse('👩\u200d🚀')).toBe('👩\u200d🚀');
  });

  it('collapses whitespace in single-line text', () => {
    expect(schema.parse(' a \n b ')).toBe('a b');
  });

  it('keeps line breaks in multiline text', () => {
    expect(createTextSchema({ maxLength: 3, isMultiline: true }).parse('a\nb')).toBe('a\nb');
  });

  it.each(['a\u0000', '\ud800'])('rejects %j, which PostgreSQL cannot store', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});
