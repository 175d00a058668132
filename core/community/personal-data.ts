import { normalizeText } from '../text/text'

export type PersonalDataKind = 'residentNumber' | 'phoneNumber'

const SEPARATOR = '[ .()\\-\\u2010-\\u2015\\u2212]{0,3}'
const BIRTH_DATE = '\\d{2}(0[1-9]|1[0-2])(0[1-9]|[12]\\d|3[01])'
/** Mobile, Seoul, provincial and internet prefixes, after the leading 0 or the country code. */
const PHONE_PREFIX = `(0|\\+82${SEPARATOR}0?)(1[016789]|2|[3-6][1-5]|70)`

function createNumberPattern(...groups: string[]): RegExp {
	return new RegExp(`(^|\\D)${groups.join(SEPARATOR)}(?!\\d)`)
}

const RESIDENT_NUMBER_PATTERN = createNumberPattern(BIRTH_DATE, '[1-8]\\d{6}')
const PHONE_NUMBER_PATTERN = createNumberPattern(PHONE_PREFIX, '\\d{3,4}', '\\d{4}')

/** Returns the more sensitive kind of Korean personal number that `text` seems to hold, if any. */
export function detectPersonalData(text: string): PersonalDataKind | null {
	// NFKC turns full-width digits and hyphens into ASCII.
	const normalizedText = normalizeText(text).normalize('NFKC')
	if (RESIDENT_NUMBER_PATTERN.test(normalizedText)) return 'residentNumber'
	return PHONE_NUMBER_PATTERN.test(normalizedText) ? 'phoneNumber' : null
}
