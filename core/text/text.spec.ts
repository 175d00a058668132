import fc from 'fast-check'

import {
	countCharacters,
	isSameHospital,
	normalizeHospitalName,
	normalizeLine,
	normalizeText,
	truncateText
} from './text'

describe('normalizeText', () => {
	it.each([
		['composes decomposed Hangul', '김민준'.normalize('NFD'), '김민준'],
		['turns every line ending into a line feed', 'a\r\nb\rc', 'a\nb\nc'],
		['trims the ends', '\u3000 a \n', 'a'],
		['removes control and zero-width characters', '\uFEFFa\u0000\u200Bb', 'ab'],
		['removes a bidirectional override', 'Kim\u202E', 'Kim'],
		['removes half of a surrogate pair', 'a\uD83D', 'a'],
		['keeps an emoji sequence', '👩‍⚕️', '👩‍⚕️'],
		['keeps markup and formulas as typed', '<script>=1+1', '<script>=1+1']
	])('%s', (_, text, expected) => {
		expect(normalizeText(text)).toBe(expected)
	})

	it('changes nothing when the server applies it after the client', () => {
		fc.assert(
			fc.property(fc.string({ unit: 'binary' }), text => {
				expect(normalizeText(normalizeText(text))).toBe(normalizeText(text))
			}),
			{ seed: 1 }
		)
	})
})

describe('normalizeLine', () => {
	it('turns each run of white space into one space', () => {
		expect(normalizeLine('Kim\r\n\t Minjun\u00A0MD')).toBe('Kim Minjun MD')
	})
})

describe('countCharacters', () => {
	it.each([
		['a decomposed syllable', '한'.normalize('NFD')],
		['a surrogate pair', '🩺']
	])('counts %s as one character', (_, text) => {
		expect(countCharacters(text)).toBe(1)
	})
})

describe('truncateText', () => {
	it('keeps text of exactly maxLength', () => {
		expect(truncateText('당직표', 3)).toBe('당직표')
	})

	it('ends longer text with an ellipsis, between characters', () => {
		expect(truncateText('🩺🩺🩺🩺', 3)).toBe('🩺🩺…')
	})
})

describe('normalizeHospitalName', () => {
	it.each([
		['한빛 대학교 병원', '한빛대학교병원'],
		['St. Mary’s', 'ＳＴ MARYS']
	])('treats "%s" and "%s" as one hospital', (first, second) => {
		expect(normalizeHospitalName(first)).toBe(normalizeHospitalName(second))
	})

	it('keeps numbered branches apart', () => {
		expect(normalizeHospitalName('한빛 제1병원')).not.toBe(
			normalizeHospitalName('한빛 제2병원')
		)
	})
})

describe('isSameHospital', () => {
	it('keeps two names without a letter or a digit apart', () => {
		expect(isSameHospital('○○', '△△')).toBe(false)
	})
})
